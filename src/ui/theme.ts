import { createContext, use } from 'react';
import type { ColorScheme } from '@/src/device/appearance';
import { PALETTES, type Palette } from './tokens';

export const SchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

/** For what cannot take a class, such as an icon or a chart. */
export function useColors(): Palette {
  return PALETTES[useScheme()];
}
