import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import { GonePage } from '@/src/ui/page/GonePage';
import { useUntilDeleted } from '@/src/ui/use-until-deleted';
import { selectBabies, type NamedBaby } from './select';

export interface BabyProps {
  baby: NamedBaby;
}

/** Makes a screen for the baby that its address names. */
export function forBaby(Screen: ComponentType<BabyProps>): () => ReactNode {
  return function BabyRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const baby = useUntilDeleted(useAppSelector(selectBabies).find((one) => one.id === id));
    return baby ? <Screen baby={baby} /> : <GonePage />;
  };
}
