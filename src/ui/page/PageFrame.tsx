import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room that a floating tab bar takes at the bottom of the pages under it. */
export const TabBarRoom = createContext(0);

/** The space to leave after a page's last item, so that it clears the home bar and the tabs. */
export function EndOfPage({ hasFooter }: { hasFooter: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const tabBarRoom = use(TabBarRoom);
  return <View style={{ height: hasFooter ? 4 : bottom + tabBarRoom + 12 }} />;
}

/** The page's ground: clear of the status bar, with its footer pinned above the keyboard and the home bar. */
export function PageFrame({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottom : 0}
        style={{ flex: 1, paddingTop: top }}
      >
        {children}
        {footer ? (
          <View className="gap-2 border-t border-line bg-page px-5 pt-3" style={{ paddingBottom: bottom + 12 }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
