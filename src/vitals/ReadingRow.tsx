import { localDate } from '@halewise/core/time/calendar';
import type { Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LevelBadge } from '@/src/alerts/LevelBadge';
import { formatWithUnit } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatTime, joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Row, type RowProps } from '@/src/ui/Row';
import { VITAL_ICONS } from './icons';
import { contextOf } from './reading-context';

function rowOf(reading: Reading): RowProps {
  return {
    title: formatWithUnit(reading),
    trailing: <LevelBadge reading={reading} />,
    onPress: () => router.push(`/readings/${reading.id}`),
  };
}

/** For one vital's list, under the reading's day. */
export function ReadingRow({ reading }: { reading: Reading }): ReactNode {
  const status = useIsUnsent(reading.id) ? copy.common.waitingToSync : contextOf(reading).join(', ').toLowerCase();
  return <Row {...rowOf(reading)} detail={joinDetails(formatTime(reading.takenAt), status)} />;
}

/** For a list of several vitals. */
export function NamedReadingRow({ reading }: { reading: Reading }): ReactNode {
  const { type, takenAt } = reading;
  const day = formatDate(localDate(new Date(takenAt)), 'short');
  return <Row {...rowOf(reading)} icon={VITAL_ICONS[type]} detail={joinDetails(copy.vitals.names[type], day)} />;
}
