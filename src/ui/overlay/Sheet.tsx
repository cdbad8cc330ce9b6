import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';
import { useGlide } from '../use-glide';
import { SheetPanel } from './SheetPanel';

interface SheetProps {
  title: string;
  isCovered: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export function Sheet({ title, isCovered, onDismiss, children }: SheetProps): ReactNode {
  const device = useDevice();
  const shown = useGlide(1, 0);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [120, 0] });
  useEffect(() => device.interceptBack(onDismiss), [device, onDismiss]);
  useAnnouncement(title);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { opacity: shown }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} className="absolute inset-0 bg-scrim" />
      <Animated.View pointerEvents="box-none" style={{ flex: 1, transform: [{ translateY }] }}>
        <SheetPanel>
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <RoundButton icon={X} label={copy.common.close} onPress={onDismiss} />
          </View>
          {children}
        </SheetPanel>
      </Animated.View>
    </Animated.View>
  );
}
