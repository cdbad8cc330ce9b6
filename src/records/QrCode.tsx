import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { useColors } from '@/src/ui/theme';

// The blank margin that the QR standard asks for.
const QUIET_MODULES = 4;
const SIDE = 232;

/** Dark on white in both themes, which is what scanners expect. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, data } = useMemo(() => encode(text, { ecc: 'H', border: QUIET_MODULES }), [text]);
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label} className="rounded-card bg-white">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={useColors().black} />
      </Svg>
    </View>
  );
}
