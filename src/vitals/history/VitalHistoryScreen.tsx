import { daysBetween, localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { MIN_BASELINE_DAYS } from '@halewise/core/vitals/drift';
import { vitalType, type VitalType } from '@halewise/core/vitals/measures';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay } from '@/src/i18n/format';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useServices } from '@/src/store/hooks';
import { useMonths } from '@/src/store/logs/hooks';
import type { Months } from '@/src/store/logs/logs-slice';
import { Button } from '@/src/ui/Button';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { optionsOf } from '@/src/ui/option';
import { ListPage } from '@/src/ui/page/ListPage';
import { RoundButton } from '@/src/ui/RoundButton';
import { DriftNotices } from '../DriftNotices';
import { VITAL_ICONS } from '../icons';
import { ReadingRow } from '../ReadingRow';
import { firstReading, latestReading } from '../readings-by-type';
import { usePersonToday } from '../use-person';
import { ChartCard } from './ChartCard';
import { GlucoseTargets } from './GlucoseTargets';
import { HomePressureCard } from './HomePressureCard';
import { lastDays, type Period } from './period';
import { vitalHistory } from './vital-history';

const words = copy.vitals.history;
const DAYS_IN = { day: 1, fortnight: 14, quarter: 91, year: 365 };
type Range = keyof typeof DAYS_IN | 'all';
const RANGES = optionsOf<Range>(['day', 'fortnight', 'quarter', 'year', 'all'], words.ranges);

function periodOf(range: Range, months: Months<Reading>, type: VitalType, today: CalendarDate): Period {
  if (range !== 'all') return lastDays(DAYS_IN[range], today);
  const first = firstReading(months, type);
  return { from: first ? localDate(new Date(first.takenAt)) : today, to: today };
}

/** Two weeks, or as much longer as it takes to reach the latest reading. */
function openingRange(months: Months<Reading>, type: VitalType, today: CalendarDate): Range {
  const latest = latestReading(months, type);
  const daysAgo = latest ? daysBetween(localDate(new Date(latest.takenAt)), today) : 0;
  return (['fortnight', 'quarter', 'year'] as const).find((range) => daysAgo < DAYS_IN[range]) ?? 'all';
}

export function VitalHistoryScreen(): ReactNode {
  const type = vitalType.catch('bp').parse(useLocalSearchParams().type);
  const { sync } = useServices();
  const today = useToday();
  const person = usePersonToday();
  const months = useMonths(vitalLog);
  const [range, setRange] = useState(() => openingRange(months, type, today));
  const history = useMemo(
    () => vitalHistory(months, type, periodOf(range, months, type, today), person),
    [months, type, range, today, person],
  );
  const newestFirst = useMemo(() => [...(history?.readings ?? [])].reverse(), [history]);
  const thresholdsUrl = type === 'bp' ? '/thresholds' : `/thresholds/${type}`;

  return (
    <ListPage
      overline={copy.vitals.title}
      title={copy.vitals.names[type]}
      actions={
        <RoundButton
          icon={SlidersHorizontal}
          label={copy.vitals.thresholds.title}
          onPress={() => router.push(thresholdsUrl)}
        />
      }
      items={newestFirst}
      sectionOf={({ takenAt }) => formatDay(localDate(new Date(takenAt)), today)}
      renderItem={(reading) => <ReadingRow reading={reading} />}
      empty={
        <WhenHistoryKnown>
          <Empty icon={VITAL_ICONS[type]} {...words.empty} />
        </WhenHistoryKnown>
      }
      footer={
        <Button icon={Plus} label={copy.vitals.addReading} onPress={() => router.push(`/vitals/add?type=${type}`)} />
      }
      onRefresh={sync.run}
    >
      <ChipStrip>
        <ChoiceChips options={RANGES} value={range} onChange={setRange} />
      </ChipStrip>
      {history && (
        <>
          <ChartCard key={range + history.latest.id} history={history} />
          <DriftNotices only={type} />
          {type === 'bp' && <HomePressureCard />}
          <GlucoseTargets reading={history.latest} />
          {!history.knowsUsual && <Hint>{words.tooLittle(MIN_BASELINE_DAYS)}</Hint>}
        </>
      )}
    </ListPage>
  );
}
