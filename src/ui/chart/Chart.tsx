import type { ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path, Text as SvgText, type PathProps } from 'react-native-svg';
import { Area, Curve, Point, VictoryArea, VictoryLine, VictoryScatter } from 'victory-native';
import { useColors } from '../theme';
import { FONTS } from '../tokens';
import { useSize } from '../use-size';
import type { ChartPicture } from './picture';

interface ChartProps {
  picture: ChartPicture;
  /** What the chart shows, in a sentence, for a screen reader. */
  summary: string;
  height?: number;
  /** Reports the x value under a finger, as it lands and as it slides. */
  onTouch?(x: number): void;
}

const LETTERING = { fontFamily: FONTS.semibold, fontSize: 11 };
const CROWDED_FROM_POINTS = 60;

function strokeOf(pointCount: number, isDashed?: boolean): Record<string, string | number> {
  if (isDashed) return { strokeWidth: 1, strokeDasharray: '4,4' };
  return {
    strokeWidth: pointCount < CROWDED_FROM_POINTS ? 2.25 : 1.25,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  };
}

/** Victory's own path passes on accessibility props that react-native-svg's does not take. */
function Shape({ d, style }: { d?: string; style?: PathProps }): ReactNode {
  return <Path d={d} {...style} pointerEvents="none" />;
}

export function Chart({ picture, summary, height = 190, onTouch }: ChartProps): ReactNode {
  const { xDomain, yDomain, xTicks, yTicks, lines, bands = [], limits = [], marks = [], notes = [] } = picture;
  const colors = useColors();
  const [{ width }, onLayout] = useSize();

  const padding = { left: 32, right: notes.some(({ side }) => side === 'right') ? 24 : 8, top: 10, bottom: 26 };
  const frame = {
    standalone: false,
    groupComponent: <G />,
    width,
    height,
    padding,
    domain: { x: xDomain, y: yDomain },
  };
  const pointsPerX = (width - padding.left - padding.right) / (xDomain[1] - xDomain[0]);
  const pointsPerY = (height - padding.top - padding.bottom) / (yDomain[1] - yDomain[0]);
  const across = (x: number): number => padding.left + (x - xDomain[0]) * pointsPerX;
  const baseline = (y: number): number => padding.top + (yDomain[1] - y) * pointsPerY + 4;
  const limitLines = limits.map((y) => ({
    points: xDomain.map((x) => ({ x, y })),
    color: 'danger' as const,
    isDashed: true,
  }));

  function anchorAt(x: number): 'start' | 'middle' | 'end' {
    if (x <= xDomain[0]) return 'start';
    return x >= xDomain[1] ? 'end' : 'middle';
  }

  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch?.(xDomain[0] + (nativeEvent.locationX - padding.left) / pointsPerX);
  }

  return (
    <Pressable
      role="img"
      aria-label={summary}
      tabIndex={-1}
      onLayout={onLayout}
      onPressIn={reportTouch}
      onPressMove={reportTouch}
    >
      <View pointerEvents="none" style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {bands.map(({ points, color, opacity = 1 }, key) => (
              <VictoryArea
                key={key}
                {...frame}
                data={points}
                dataComponent={<Area pathComponent={<Shape />} />}
                y="high"
                y0="low"
                style={{ data: { fill: colors[color], opacity } }}
              />
            ))}
            {[...limitLines, ...lines].map(({ points, color, isDashed }, key) => (
              <VictoryLine
                key={key}
                {...frame}
                data={points}
                dataComponent={<Curve pathComponent={<Shape />} />}
                style={{ data: { stroke: colors[color], ...strokeOf(points.length, isDashed) } }}
              />
            ))}
            {marks.length > 0 && (
              <VictoryScatter
                {...frame}
                size={4.5}
                dataComponent={<Point pathComponent={<Shape />} />}
                data={marks.map(({ x, y, color }) => ({ x, y, fill: colors[color] }))}
                style={{ data: { fill: ({ datum }) => datum.fill, stroke: colors.card, strokeWidth: 1.5 } }}
              />
            )}
            {yTicks.map(({ value, label, color = 'caption' }) => (
              <SvgText key={value} {...LETTERING} x={0} y={baseline(value)} fill={colors[color]}>
                {label}
              </SvgText>
            ))}
            {xTicks.map(({ value, label }) => (
              <SvgText
                key={value}
                {...LETTERING}
                x={across(value)}
                y={height - 4}
                textAnchor={anchorAt(value)}
                fill={colors.caption}
              >
                {label}
              </SvgText>
            ))}
            {notes.map(({ x, y, text, side, color = 'caption' }, key) => (
              <SvgText
                key={key}
                {...LETTERING}
                x={across(x) + (side === 'left' ? -6 : 6)}
                y={baseline(y)}
                textAnchor={side === 'left' ? 'end' : 'start'}
                fill={colors[color]}
              >
                {text}
              </SvgText>
            ))}
          </Svg>
        )}
      </View>
    </Pressable>
  );
}
