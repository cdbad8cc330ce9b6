import { wholeYearsBetween } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { BabyRow } from './BabyRow';
import { selectBabies } from './select';

const ON_HOME_FOR_YEARS = 2;

/** For Home: each baby until the second birthday. */
export function BabyCards(): ReactNode {
  const today = useToday();
  const babies = useAppSelector(selectBabies);
  const shown = babies.filter(
    ({ birthDate, isQuiet }) => !isQuiet && wholeYearsBetween(birthDate, today) < ON_HOME_FOR_YEARS,
  );
  if (shown.length === 0) return null;
  return (
    <Rows>
      {shown.map((baby) => (
        <BabyRow key={baby.id} baby={baby} />
      ))}
    </Rows>
  );
}
