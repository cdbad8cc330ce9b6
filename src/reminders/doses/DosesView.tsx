import { adherenceOf, statusByDay } from '@halewise/core/reminders/adherence';
import { reminderLog } from '@halewise/core/reminders/reminder';
import { addDays, type CalendarDate } from '@halewise/core/time/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay } from '@/src/i18n/format';
import { ExactAlarmsNote } from '@/src/notifications/ExactAlarmsNote';
import { NoticesOffBanner } from '@/src/notifications/NoticesOffBanner';
import { useNoticePermission } from '@/src/notifications/use-notice-permission';
import { useEntries } from '@/src/store/logs/hooks';
import { Card, Divider, Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { AdherenceSummary } from '../AdherenceSummary';
import { DayCell } from '../calendar/DayCell';
import { NoMedicines } from '../NoMedicines';
import { useRecentDoses } from '../use-doses';
import { DayDoses } from './DayDoses';

const words = copy.reminders;
const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

function WeekAndDay(): ReactNode {
  const today = useToday();
  const doses = useRecentDoses();
  const statuses = statusByDay(doses);
  const week = DAYS_AGO.map((days) => addDays(today, -days));
  // The chosen day is in the address, so that a notification's plain /medicines always leads to today.
  const { date } = useLocalSearchParams<{ date?: string }>();
  const chosen = week.find((day) => day === date) ?? today;
  const choose = (day: CalendarDate): void => router.setParams({ date: day === today ? undefined : day });

  return (
    <>
      <Card>
        <AdherenceSummary adherence={adherenceOf(doses)} />
        <Divider />
        <View className="-mx-2 flex-row">
          {week.map((day) => (
            <View key={day} className="flex-1">
              <DayCell date={day} status={statuses.get(day)} isChosen={day === chosen} onPress={choose} showsWeekday />
            </View>
          ))}
        </View>
      </Card>
      {chosen !== today && (
        <View className="mt-2 flex-row flex-wrap items-center justify-between gap-3">
          <Text role="heading" variant="heading">
            {formatDay(chosen, today)}
          </Text>
          <TextButton label={words.calendar.backToToday} onPress={() => choose(today)} />
        </View>
      )}
      <DayDoses date={chosen} />
      <Rows>
        <Row
          icon={CalendarDays}
          title={words.calendar.title}
          detail={words.calendar.detail}
          onPress={() => router.push('/reminders/calendar')}
        />
      </Rows>
    </>
  );
}

export function DosesView(): ReactNode {
  const hasMedicines = useEntries(reminderLog).length > 0;
  const isDenied = useNoticePermission() === 'denied';
  return (
    <>
      {(hasMedicines || isDenied) && <NoticesOffBanner message={words.noticesOff} />}
      {hasMedicines && <ExactAlarmsNote />}
      {hasMedicines ? <WeekAndDay /> : <NoMedicines />}
    </>
  );
}
