import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />;
}

/** The rounded panel at the bottom of the screen. It rises with the keyboard and scrolls when it must. */
export function SheetPanel({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 68 }}
    >
      <View className="shrink rounded-t-sheet bg-page">
        <SheetHandle />
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <View className="gap-3 px-5 pt-2" style={{ paddingBottom: bottom + 20 }}>
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
