import { statusByDay } from '@halewise/core/reminders/adherence';
import { addDays, addMonths, type CalendarDate } from '@halewise/core/time/calendar';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { MONDAY_FIRST, weekdayName } from '@/src/i18n/weekdays';
import { Text } from '@/src/ui/Text';
import { useDoseEvents } from '../use-doses';
import { DAY_TEXT_SCALE, DayCell } from './DayCell';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The calendar takes a component for its days and passes it nothing of ours.
const DrawDay = createContext<(date: CalendarDate) => ReactNode>(() => null);

function Day({ date }: { date?: DateData }): ReactNode {
  const draw = use(DrawDay);
  return date && draw(date.dateString);
}

function WeekdayNames(): ReactNode {
  return (
    <View aria-hidden className="flex-row pb-1">
      {MONDAY_FIRST.map((weekday) => (
        <Text key={weekday} variant="caption" className="flex-1 text-center" maxFontSizeMultiplier={DAY_TEXT_SCALE}>
          {weekdayName(weekday)}
        </Text>
      ))}
    </View>
  );
}

interface MonthGridProps {
  firstDate: CalendarDate;
  chosen: CalendarDate;
  onChoose(date: CalendarDate): void;
}

export function MonthGrid({ firstDate, chosen, onChoose }: MonthGridProps): ReactNode {
  const statuses = statusByDay(useDoseEvents(firstDate, addDays(addMonths(firstDate, 1), -1)));
  const draw = (date: CalendarDate): ReactNode => (
    <DayCell date={date} status={statuses.get(date)} isChosen={date === chosen} onPress={onChoose} />
  );
  return (
    <View className="-mx-3">
      <DrawDay value={draw}>
        <Calendar
          initialDate={firstDate}
          firstDay={MONDAY_FIRST[0]}
          hideExtraDays
          theme={THEME}
          customHeader={WeekdayNames}
          dayComponent={Day}
        />
      </DrawDay>
    </View>
  );
}
