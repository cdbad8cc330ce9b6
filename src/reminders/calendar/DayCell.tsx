import type { DoseStatus } from '@halewise/core/reminders/doses';
import type { CalendarDate } from '@halewise/core/time/calendar';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { Icon } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';

const words = copy.reminders.calendar;

/** Seven days must fit across the narrowest phone. */
export const DAY_TEXT_SCALE = 1.2;

const SIGNS = {
  taken: { icon: Check, color: 'accent' },
  skipped: { icon: Minus, color: 'caution' },
  missed: { icon: X, color: 'danger' },
  pending: { icon: Ellipsis, color: 'caption' },
} as const;

export function DaySign({ status }: { status: DoseStatus | undefined }): ReactNode {
  return <View className="h-4 justify-center">{status && <Icon {...SIGNS[status]} size={15} />}</View>;
}

interface DayCellProps {
  date: CalendarDate;
  status: DoseStatus | undefined;
  isChosen: boolean;
  showsWeekday?: boolean;
  onPress(date: CalendarDate): void;
}

export function DayCell({ date, status, isChosen, showsWeekday, onPress }: DayCellProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${formatDate(date, 'withWeekday')}: ${status ? words.days[status] : words.noDoses}`}
      onPress={() => onPress(date)}
      className={`items-center self-stretch rounded-tile py-1.5 active:opacity-60 ${isChosen ? 'bg-accent-tint' : 'bg-card'}`}
    >
      {showsWeekday && (
        <Text variant="caption" color={isChosen ? 'secondary' : 'caption'} maxFontSizeMultiplier={DAY_TEXT_SCALE}>
          {formatDate(date, 'shortWeekday')}
        </Text>
      )}
      <Text variant="strong" maxFontSizeMultiplier={DAY_TEXT_SCALE}>
        {formatDate(date, 'day')}
      </Text>
      <DaySign status={status} />
    </Pressable>
  );
}
