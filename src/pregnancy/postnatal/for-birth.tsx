import { birthOfCheck, type Birth } from '@halewise/core/pregnancy/births';
import { postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import { useEntry } from '@/src/store/logs/hooks';
import { GonePage } from '@/src/ui/page/GonePage';
import { useLastKnown } from '@/src/ui/use-last-known';
import { selectBirths } from '../select';

export interface BirthProps {
  birth: Birth;
}

/** Makes a screen for the birth that its address names, by its own id or by one of its checks. */
export function forBirth(Screen: ComponentType<BirthProps>): () => ReactNode {
  return function BirthRoute() {
    const { birthId, entryId } = useLocalSearchParams<{ birthId?: string; entryId?: string }>();
    const births = useAppSelector(selectBirths);
    const check = useEntry(postnatalLog, entryId);
    const birth = useLastKnown(check ? birthOfCheck(births, check) : births.find(({ id }) => id === birthId));
    return birth ? <Screen birth={birth} /> : <GonePage />;
  };
}
