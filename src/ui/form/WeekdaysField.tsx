import { addDays } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatDate } from '@/src/i18n/format';
import { Chip, ChipCloud } from '../Chip';
import { Labelled, type FieldProps } from './field';

const A_MONDAY = '2001-01-01';
const WEEK = Array.from({ length: 7 }, (_, place) => ({ date: addDays(A_MONDAY, place), weekday: (place + 1) % 7 }));

/** Holds days of the week, from 0 for Sunday. */
export function WeekdaysField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>): ReactNode {
  const { control, name, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  const chosen: number[] = field.value;
  const toggle = (weekday: number): void =>
    field.onChange(chosen.includes(weekday) ? chosen.filter((other) => other !== weekday) : [...chosen, weekday]);

  return (
    <Labelled {...labels} error={fieldState.error?.message}>
      <ChipCloud>
        {WEEK.map(({ date, weekday }) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatDate(date, 'shortWeekday')}
            spokenLabel={formatDate(date, 'weekday')}
            isSelected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </ChipCloud>
    </Labelled>
  );
}
