export type ColorScheme = 'light' | 'dark';

export interface Appearance {
  current(): ColorScheme;
  watch(listener: () => void): () => void;
  choose(choice: ColorScheme | 'system'): void;
}
