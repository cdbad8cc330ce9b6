import { localDate } from '@halewise/core/time/calendar';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useServices } from '@/src/store/hooks';
import { useMonths } from '@/src/store/logs/hooks';
import { perMonth } from '@/src/store/logs/per-month';
import { Empty } from '@/src/ui/Empty';
import { ListPage } from '@/src/ui/page/ListPage';
import { NamedReadingRow } from '../ReadingRow';

const alertsByMonth = perMonth((readings: readonly Reading[]) =>
  readings.filter(({ alertLevel }) => alertLevel !== 'none'),
);
const words = copy.vitals.pastAlerts;

export function PastAlertsScreen(): ReactNode {
  const { sync } = useServices();
  const alerts = alertsByMonth(useMonths(vitalLog)).flat().reverse();
  return (
    <ListPage
      overline={copy.vitals.title}
      title={words.title}
      items={alerts}
      sectionOf={({ takenAt }) => formatDate(localDate(new Date(takenAt)), 'monthYear')}
      renderItem={(alert) => <NamedReadingRow reading={alert} />}
      onRefresh={sync.run}
      empty={
        <WhenHistoryKnown>
          <Empty icon={ShieldCheck} {...words.empty} />
        </WhenHistoryKnown>
      }
    />
  );
}
