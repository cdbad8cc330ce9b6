import { calendarDate } from '@halewise/core/contracts/fields';
import { addMonths } from '@halewise/core/time/calendar';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatDay } from '@/src/i18n/format';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Card, Divider } from '@/src/ui/Card';
import { Page } from '@/src/ui/page/Page';
import { RoundButton } from '@/src/ui/RoundButton';
import { Text } from '@/src/ui/Text';
import { DayDoses } from '../doses/DayDoses';
import { DaySign } from './DayCell';
import { MonthGrid } from './MonthGrid';

const words = copy.reminders.calendar;
const STATUSES = ['taken', 'skipped', 'missed', 'pending'] as const;

function Legend(): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {STATUSES.map((status) => (
        <View key={status} className="flex-row items-center gap-0.5">
          <DaySign status={status} />
          <Text variant="caption">{words.days[status]}</Text>
        </View>
      ))}
    </View>
  );
}

export function DoseCalendarScreen(): ReactNode {
  const { sync } = useServices();
  const today = useToday();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const [chosen, setChosen] = useState(calendarDate.safeParse(date).data ?? today);
  const firstDate = `${chosen.slice(0, 7)}-01`;

  return (
    <Page overline={copy.reminders.title} title={words.title} onRefresh={sync.run}>
      <SyncNotice />
      <Card>
        <View className="flex-row items-center gap-2">
          <RoundButton icon={ChevronLeft} label={words.earlier} onPress={() => setChosen(addMonths(chosen, -1))} />
          <Text role="heading" variant="strong" className="flex-1 text-center" maxFontSizeMultiplier={1.6}>
            {formatDate(firstDate, 'monthYear')}
          </Text>
          <RoundButton icon={ChevronRight} label={words.later} onPress={() => setChosen(addMonths(chosen, 1))} />
        </View>
        <MonthGrid firstDate={firstDate} chosen={chosen} onChoose={setChosen} />
        <Divider />
        <Legend />
      </Card>
      <Text role="heading" variant="heading" className="mt-2">
        {formatDay(chosen, today)}
      </Text>
      <DayDoses date={chosen} />
    </Page>
  );
}
