import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { TintedIcon, type Glyph } from './Icon';
import { Text } from './Text';
import type { Tone } from './tokens';

interface TileProps {
  icon: Glyph;
  tone: Tone;
  label: string;
  onPress(): void;
}

/** A way in to a feature. Tiles sit in a `Grid`. */
export function Tile({ icon, tone, label, onPress }: TileProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="grow items-center gap-2 rounded-card border border-line bg-card px-0.5 py-3 active:opacity-70"
    >
      <TintedIcon icon={icon} tone={tone} />
      <Text variant="label" color="ink" className="text-center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}
