import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from './theme';
import type { Tone } from './tokens';

interface RingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  tone?: Tone;
  children?: ReactNode;
}

export function Ring({ progress, size, tone = 'accent', children }: RingProps): ReactNode {
  const colors = useColors();
  const strokeWidth = size / 12;
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - strokeWidth / 2, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * circle.r;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[`${tone}-tint`]} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[around * progress, around]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
