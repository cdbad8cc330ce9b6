import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '../appearance';

export const appearance: Appearance = {
  current: () => (SystemAppearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  choose: (choice) => SystemAppearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
  watch(listener) {
    const subscription = SystemAppearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};
