import { localDate, type CalendarDate } from '@halewise/core/time/calendar';
import type { Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LevelBadge } from '@/src/alerts/LevelBadge';
import { copy } from '@/src/i18n/copy';
import { formatDay, formatTime, joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Row } from '@/src/ui/Row';
import { describeContext } from './reading-context';

export function dayOfReading({ takenAt }: Reading, today: CalendarDate): string {
  return formatDay(localDate(new Date(takenAt)), today);
}

export function ReadingRow({ reading, title }: { reading: Reading; title: string }): ReactNode {
  const isUnsent = useIsUnsent(reading.id);
  return (
    <Row
      title={title}
      detail={joinDetails(formatTime(reading.takenAt), isUnsent ? copy.common.waitingToSync : describeContext(reading))}
      trailing={<LevelBadge reading={reading} />}
      onPress={() => router.push(`/readings/${reading.id}`)}
    />
  );
}
