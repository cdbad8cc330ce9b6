import type { ReactNode } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { useGlide } from './use-glide';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch, usually a row's `control`. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const translateX = useGlide(isOn ? 20 : 0);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center active:opacity-70"
    >
      <View className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-accent' : 'bg-caption'}`}>
        <Animated.View style={{ alignSelf: 'flex-start', transform: [{ translateX }] }}>
          <View className="h-6 w-6 rounded-full bg-card" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
