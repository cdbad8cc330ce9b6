import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useColors } from '../theme';
import type { Color } from '../tokens';
import { useSize } from '../use-size';

const HEIGHT = 32;
const DOT_RADIUS = 4;

/** The shape of the last few values, ending in a dot. */
export function Sparkline({ values, dotColor }: { values: number[]; dotColor: Color }): ReactNode {
  const colors = useColors();
  const [{ width }, onLayout] = useSize();
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, place) => ({
    x: DOT_RADIUS + (width - 2 * DOT_RADIUS) * (place / Math.max(1, values.length - 1)),
    y: DOT_RADIUS + (HEIGHT - 2 * DOT_RADIUS) * (highest === lowest ? 0.5 : (highest - value) / (highest - lowest)),
  }));
  const last = points.at(-1);

  return (
    <View aria-hidden onLayout={onLayout} className="h-8">
      {width > 0 && last && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={last.x} cy={last.y} r={DOT_RADIUS} fill={colors[dotColor]} />
        </Svg>
      )}
    </View>
  );
}
