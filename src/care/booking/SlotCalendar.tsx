import type { Slot } from '@halewise/core/care/slot';
import type { CalendarDate } from '@halewise/core/time/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { CLOCK_HAS_AM_PM, formatDate } from '@/src/i18n/format';
import { ChipStrip } from '@/src/ui/Chip';
import { Grid } from '@/src/ui/Grid';
import { itemsOf, type ListQuery } from '@/src/ui/page/QueryListPage';
import { QueryView } from '@/src/ui/QueryView';
import { RoundButton } from '@/src/ui/RoundButton';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';

// Four times with AM or PM do not fit across a small phone.
const TIME_COLUMNS = CLOCK_HAS_AM_PM ? 3 : 4;

function DayButton({
  date,
  isSelected,
  onPress,
}: {
  date: CalendarDate;
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={formatDate(date, 'withWeekday')}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`my-[3px] min-w-[60px] items-center rounded-card border px-2 py-2.5 active:opacity-70 ${isSelected ? 'border-accent bg-accent' : 'border-line bg-card'}`}
    >
      <Text variant="caption" color={isSelected ? 'on-action' : 'secondary'}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="heading" color={isSelected ? 'on-action' : 'ink'}>
        {formatDate(date, 'day')}
      </Text>
    </Pressable>
  );
}

interface SlotCalendarProps {
  query: ListQuery<Slot>;
  timesTitle: string;
  renderSlot(slot: Slot): ReactNode;
  empty: ReactNode;
}

/** The days that have slots, and the slots of the chosen one. */
export function SlotCalendar({ query, timesTitle, renderSlot, empty }: SlotCalendarProps): ReactNode {
  const [chosen, setChosen] = useState<CalendarDate>();
  const slots = itemsOf(query);
  const loadedDays = [...new Set(slots.map(({ date }) => date))];
  // The rest of the last day may be on the next page.
  const days = query.hasNextPage ? loadedDays.slice(0, -1) : loadedDays;
  const day = days.find((date) => date === chosen) ?? days[0];

  const calendar = day && (
    <>
      <SectionLabel title={formatDate(day, 'month')} />
      <ChipStrip>
        {days.map((date) => (
          <DayButton key={date} date={date} isSelected={date === day} onPress={() => setChosen(date)} />
        ))}
        {query.hasNextPage && (
          <View className="justify-center">
            <RoundButton
              icon={ChevronRight}
              label={copy.care.booking.laterDays}
              onPress={() => query.fetchNextPage?.()}
            />
          </View>
        )}
      </ChipStrip>
      <SectionLabel title={timesTitle} />
      <Grid columns={TIME_COLUMNS}>
        {slots
          .filter(({ date }) => date === day)
          .map((slot) => (
            <Fragment key={slot.id}>{renderSlot(slot)}</Fragment>
          ))}
      </Grid>
    </>
  );
  return <QueryView query={query}>{() => calendar || empty}</QueryView>;
}
