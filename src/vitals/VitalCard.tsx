import { daysBetween, localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { directionOf } from '@halewise/core/vitals/alerts';
import type { Drift } from '@halewise/core/vitals/drift';
import { toStandardUnit, type VitalType } from '@halewise/core/vitals/measures';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatValues } from '@/src/alerts/wording';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatDay, joinDetails } from '@/src/i18n/format';
import { useMonths } from '@/src/store/logs/hooks';
import { Sparkline } from '@/src/ui/chart/Sparkline';
import { Figure } from '@/src/ui/Figure';
import { Icon } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';
import { VITAL_ICONS } from './icons';
import { lastReadings } from './readings-by-type';

const SPARKLINE_READINGS = 8;

function shortDay(date: CalendarDate, today: CalendarDate): string {
  const daysAgo = daysBetween(date, today);
  if (daysAgo <= 1) return formatDay(date, today).toLowerCase();
  return formatDate(date, daysAgo < 7 ? 'weekday' : 'medium');
}

function statusOf(latest: Reading, drift: Drift | undefined): { word: string; tone?: 'danger' | 'caution' } {
  if (latest.alertLevel === 'critical') return { word: copy.alerts.critical, tone: 'danger' };
  if (latest.alertLevel === 'warn') return { word: copy.alerts.directions[directionOf(latest)], tone: 'danger' };
  if (drift) return { word: copy.vitals.drift.words[drift.direction], tone: 'caution' };
  return { word: latest.meal === 'fasting' ? copy.vitals.meals.fasting : copy.alerts.inRange };
}

export function VitalCard({ type, drift }: { type: VitalType; drift?: Drift }): ReactNode {
  const today = useToday();
  const recent = lastReadings(useMonths(vitalLog), type, SPARKLINE_READINGS);
  const latest = recent.at(-1);
  const status = latest && statusOf(latest, drift);

  return (
    <Pressable
      role="button"
      onPress={() => router.push(latest ? `/vitals/history/${type}` : `/vitals/add?type=${type}`)}
      className="grow gap-0.5 rounded-card border border-line bg-card px-4 py-3.5 active:opacity-70"
    >
      <View className="grow flex-row items-center gap-1.5">
        <Icon icon={VITAL_ICONS[type]} color="accent" size={16} />
        <Text variant="label" className="shrink">
          {copy.vitals.names[type]}
        </Text>
      </View>
      {latest && status ? (
        <>
          <Figure value={formatValues(latest)} unit={type === 'bp' ? undefined : latest.unit} />
          <Sparkline
            values={recent.map(({ value1, unit }) => toStandardUnit(value1, unit))}
            dotColor={status.tone ?? 'accent'}
          />
          <Text variant="caption" color={status.tone}>
            {joinDetails(status.word, shortDay(localDate(new Date(latest.takenAt)), today))}
          </Text>
        </>
      ) : (
        <View className="gap-0.5 pt-5">
          <Text variant="caption">{copy.vitals.noReading}</Text>
          <Text variant="strong" color="accent">
            {copy.common.add}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
