import { MAX_TIMES_A_DAY } from '@halewise/core/reminders/reminder';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { formatClockTime } from '@/src/i18n/format';
import { Chip, ChipCloud } from '@/src/ui/Chip';
import { FieldError } from '@/src/ui/form/field';
import { PickerBox } from '@/src/ui/form/PickerBox';
import { usePickTime } from '@/src/ui/form/TimeField';
import type { ReminderControl } from './reminder-form';

const words = copy.reminders.form;

/** Offered in this order as times are added. */
export const USUAL_TIMES = ['08:00', '20:00', '14:00', '12:00', '18:00', '22:00'] as const;

export function TimesField({ control }: { control: ReminderControl }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'times' });
  const { value: times, onChange } = field;
  const pickTime = usePickTime();

  async function change(place: number, label: string, time: string): Promise<void> {
    const picked = await pickTime(label, time);
    if (picked) onChange(times.map((other, at) => (at === place ? picked : other)));
  }

  async function add(): Promise<void> {
    const picked = await pickTime(words.addTime, USUAL_TIMES.find((time) => !times.includes(time)) ?? USUAL_TIMES[0]);
    if (picked) onChange([...times, picked].sort());
  }

  return (
    <>
      {times.map((time, place) => {
        const label = words.time(place + 1, times.length);
        return (
          <PickerBox
            key={place}
            label={label}
            icon={Clock}
            shown={formatClockTime(time)}
            onPress={() => change(place, label, time)}
            onClear={times.length > 1 ? () => onChange(times.filter((_, at) => at !== place)) : undefined}
          />
        );
      })}
      <FieldError message={fieldState.error?.message} />
      {times.length < MAX_TIMES_A_DAY && (
        <ChipCloud>
          <Chip icon={Plus} label={words.addTime} onPress={add} />
        </ChipCloud>
      )}
    </>
  );
}
