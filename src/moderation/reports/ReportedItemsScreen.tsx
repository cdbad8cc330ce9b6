import { reportedStatus, type ReportedStatus } from '@halewise/core/moderation/reported-item';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useReportedItemsInfiniteQuery } from '@/src/api/reports';
import { copy } from '@/src/i18n/copy';
import { Empty } from '@/src/ui/Empty';
import { optionsOf } from '@/src/ui/option';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Segments } from '@/src/ui/Segments';
import { ReportedCard } from './ReportedCard';

const words = copy.moderation.queue;
const STATUSES = optionsOf(reportedStatus.options, words.statuses);

export function ReportedItemsScreen(): ReactNode {
  const [status, setStatus] = useState<ReportedStatus>('waiting');
  const query = useReportedItemsInfiniteQuery(status);
  return (
    <QueryListPage
      overline={copy.moderation.overline}
      title={words.title}
      query={{ ...query, data: query.currentData }}
      look="cards"
      renderItem={(item) => <ReportedCard item={item} />}
      empty={<Empty icon={Flag} {...words.empty[status]} />}
    >
      <Segments options={STATUSES} value={status} onChange={setStatus} />
    </QueryListPage>
  );
}
