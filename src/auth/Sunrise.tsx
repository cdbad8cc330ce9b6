import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/src/ui/theme';
import { useSize } from '@/src/ui/use-size';

const DRAWN_WIDTH = 390;
const PULSE = 'M0 -16H70L92 -56L122 30L146 -31L160 -16H196';
const FAR_HILL = 'M0 70C50 38 95 26 140 30C205 36 245 68 300 71C340 72 368 56 390 35V900H0Z';
const NEAR_HILL = 'M0 128C60 104 120 96 175 101C245 108 290 140 340 140C365 140 382 130 390 114V900H0Z';

interface SunriseProps {
  /** How far down the screen the sun stands, from 0 to 1. */
  sunAt: number;
  hasPulse?: boolean;
  children: ReactNode;
}

/** The full-bleed picture behind the welcome and sign-in. */
export function Sunrise({ sunAt, hasPulse, children }: SunriseProps): ReactNode {
  const { sky, horizon, sun, hill, valley, white } = useColors();
  const [{ width, height }, onLayout] = useSize();
  const [skyId, glowId] = [useId(), useId()];

  return (
    <View className="flex-1 bg-valley" onLayout={onLayout}>
      {useIsFocused() && <StatusBar style="light" />}
      <View aria-hidden className="absolute inset-0">
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={sky} />
              <Stop offset={sunAt} stopColor={horizon} />
            </LinearGradient>
            <RadialGradient id={glowId}>
              <Stop offset={0.2} stopColor={sun} stopOpacity={0.36} />
              <Stop offset={1} stopColor={sun} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${skyId})`} />
          <G transform={`translate(0 ${height * sunAt}) scale(${width / DRAWN_WIDTH})`}>
            <Circle cx={286} r={250} fill={`url(#${glowId})`} />
            <Circle cx={286} r={74} fill={sun} />
            <Path d={FAR_HILL} fill={hill} />
            <Path d={NEAR_HILL} fill={valley} />
            {hasPulse && (
              <Path d={PULSE} fill="none" stroke={white} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" />
            )}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}
