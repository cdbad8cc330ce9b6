import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { Text } from '../Text';
import { useColors } from '../theme';
import { useGlide } from '../use-glide';

// The pill grows with the text until it meets the screen's sides, and then the tabs give up their spare room.
const WIDTH_PER_TAB = 73;
const MAX_LABEL_SCALE = 1.3;

function Highlight({ x, width, height }: LayoutRectangle): ReactNode {
  return (
    <Animated.View style={{ position: 'absolute', left: useGlide(x), width: useGlide(width), height }}>
      <View className="flex-1 rounded-full bg-accent" />
    </Animated.View>
  );
}

export function FloatingPill({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { page, shadow } = useColors();
  const [places, setPlaces] = useState<Record<number, LayoutRectangle>>({});
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const width = state.routes.length * WIDTH_PER_TAB * labelScale;
  const activePlace = places[state.index];

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-2 pt-8"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <LinearGradient
        pointerEvents="none"
        colors={[`${page}00`, page]}
        locations={[0, 0.55]}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="max-w-full rounded-full border border-line bg-card p-1"
        style={{ width, boxShadow: `0 8px 20px ${shadow}` }}
      >
        {activePlace && (
          <View>
            <Highlight {...activePlace} />
          </View>
        )}
        <View role="tablist" className="flex-row">
          {state.routes.map((route, index) => (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
              onLayout={({ nativeEvent: { layout } }) => setPlaces((known) => ({ ...known, [index]: layout }))}
              className="min-h-11 shrink grow items-center justify-center active:opacity-70"
            >
              <Text
                variant="label"
                color={index === state.index ? 'on-action' : 'secondary'}
                className="px-1"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {descriptors[route.key]?.options.title}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
