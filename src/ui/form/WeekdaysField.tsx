import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { MONDAY_FIRST, weekdayName } from '@/src/i18n/weekdays';
import { Chip, ChipCloud } from '../Chip';
import { Labelled, type FieldProps } from './field';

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
        {MONDAY_FIRST.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={weekdayName(weekday)}
            spokenLabel={weekdayName(weekday, 'weekday')}
            isSelected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </ChipCloud>
    </Labelled>
  );
}
