import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSize } from '@/src/ui/use-size';

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  zoom: number;
  maxZoom: number;
  onError(): void;
}

/** Keeps a drag within the part of an enlarged picture that overhangs its frame. */
function withinOverhang(offset: number, side: number, scale: number): number {
  'worklet';
  const overhang = (side * (scale - 1)) / 2;
  return Math.max(-overhang, Math.min(overhang, offset));
}

export function ZoomablePhoto({ uri, label, zoom, maxZoom, onError }: ZoomablePhotoProps): ReactNode {
  const [{ width, height }, onLayout] = useSize();
  const scale = useSharedValue(zoom);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  useEffect(() => scale.set(zoom), [scale, zoom]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.max(1, Math.min(maxZoom, scale.get() * scaleChange)));
  });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(withinOverhang(x.get() + changeX, width, scale.get()));
    y.set(withinOverhang(y.get() + changeY, height, scale.get()));
  });
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinOverhang(x.get(), width, scale.get()) },
      { translateY: withinOverhang(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View collapsable={false} onLayout={onLayout} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, placed]}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onError={onError}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
