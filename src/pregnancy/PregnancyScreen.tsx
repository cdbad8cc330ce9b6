import type { ReactNode } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import { AfterwardsHub } from './hub/AfterwardsHub';
import { ExpectingHub } from './hub/ExpectingHub';
import { selectActivePregnancy } from './select';

export function PregnancyScreen(): ReactNode {
  const pregnancy = useAppSelector(selectActivePregnancy);
  return pregnancy ? <ExpectingHub pregnancy={pregnancy} /> : <AfterwardsHub />;
}
