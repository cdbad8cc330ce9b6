import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../theme';

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  const contentStyle = { backgroundColor: useColors().page };
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, contentStyle, animation }}>{children}</Stack>;
}
