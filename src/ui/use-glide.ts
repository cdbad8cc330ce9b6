import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from './tokens';

/** A value that eases to `target` whenever that changes. With Reduce Motion on, it jumps. */
export function useGlide(target: number, from = target): Animated.Value {
  const isReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isReduced ? target : from));

  useEffect(() => {
    if (isReduced) return value.setValue(target);
    const easing = Easing.out(Easing.cubic);
    const glide = Animated.timing(value, { toValue: target, duration: MOTION_MS, easing, useNativeDriver: false });
    glide.start();
    return glide.stop;
  }, [value, target, isReduced]);

  return value;
}
