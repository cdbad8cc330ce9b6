import { addDays, localDate, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay } from '@/src/i18n/format';
import { Button } from '@/src/ui/Button';
import { usePickDate } from '@/src/ui/overlay/use-pick-date';
import { RoundButton } from '@/src/ui/RoundButton';

const words = copy.staff.today;

export function DayStepper({ day, onChange }: { day: CalendarDate; onChange(day: CalendarDate): void }): ReactNode {
  const label = formatDay(day, useToday());
  const pickDate = usePickDate();

  async function pick(): Promise<void> {
    const picked = await pickDate({ label: words.day, mode: 'date', value: localMoment(day) });
    if (picked) onChange(localDate(picked));
  }

  return (
    <View className="flex-row items-center gap-2">
      <RoundButton icon={ChevronLeft} label={words.dayBefore} onPress={() => onChange(addDays(day, -1))} />
      <Button
        variant="secondary"
        size="small"
        label={label}
        spokenLabel={`${words.day}: ${label}`}
        className="flex-1"
        onPress={pick}
      />
      <RoundButton icon={ChevronRight} label={words.dayAfter} onPress={() => onChange(addDays(day, 1))} />
    </View>
  );
}
