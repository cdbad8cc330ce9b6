import { gestationalAge, shareOfTerm } from '@halewise/core/pregnancy/gestation';
import type { CalendarDate } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { Ring } from '@/src/ui/Ring';
import { Text } from '@/src/ui/Text';

/** How far along she is on a date, at the size of a row's icon. */
export function WeekRing({ dueDate, on }: { dueDate: CalendarDate; on: CalendarDate }): ReactNode {
  return (
    <Ring tone="rose" size={46} progress={shareOfTerm(dueDate, on)}>
      <Text aria-hidden variant="label" color="ink" maxFontSizeMultiplier={1.3}>
        {gestationalAge(dueDate, on).weeks}
      </Text>
    </Ring>
  );
}
