import type { Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import type { ComponentType, ReactNode } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import { GonePage } from '@/src/ui/page/GonePage';
import { useLastKnown } from '@/src/ui/use-last-known';
import { selectActivePregnancy } from './select';

export interface PregnancyProps {
  pregnancy: Pregnancy;
}

/** Makes a screen that exists only while a pregnancy is being followed. */
export function forActivePregnancy(Screen: ComponentType<PregnancyProps>): () => ReactNode {
  return function PregnancyRoute() {
    const pregnancy = useLastKnown(useAppSelector(selectActivePregnancy));
    return pregnancy ? <Screen pregnancy={pregnancy} /> : <GonePage />;
  };
}
