import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../theme';

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  // The theme's ground also shows around a screen as it slides, and would flash light in the dark.
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: useColors().page } };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>
    </ThemeProvider>
  );
}
