import type { Appearance, ColorScheme } from '@/src/device/appearance';
import { PALETTES } from '@/src/ui/tokens';
import { signal } from '../../stand-ins/signal';

const systemIsDark = matchMedia('(prefers-color-scheme: dark)');
const scheme = signal<ColorScheme>('light');
let chosen: ColorScheme | 'system' = 'system';

function apply(): void {
  const system = systemIsDark.matches ? 'dark' : 'light';
  scheme.set(chosen === 'system' ? system : chosen);
  // A page cannot change its own media query, so the colour variables are set directly.
  for (const [name, color] of Object.entries(PALETTES[scheme.get()])) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

apply();
systemIsDark.addEventListener('change', apply);

export const appearance: Appearance = {
  current: scheme.get,
  watch: scheme.watch,
  choose(choice) {
    chosen = choice;
    apply();
  },
};
