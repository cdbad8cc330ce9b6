import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useMarkRecordSeenMutation } from '@/src/api/records';
import { copy } from '@/src/i18n/copy';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { Skeleton } from '@/src/ui/Skeleton';
import { RecordViewer } from './RecordViewer';
import { useMyRecords } from './use-my-records';

export function RecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, records } = useMyRecords();
  const [markSeen] = useMarkRecordSeenMutation();
  const record = records.find((one) => one.id === id);
  const isNew = record?.isNew;

  useEffect(() => {
    if (isNew) void markSeen(id);
  }, [id, isNew, markSeen]);

  if (record) return <RecordViewer record={record} shelf="records" />;
  if (!query.isFetching && !query.error) return <GonePage />;
  return (
    <Page title={copy.records.title}>
      <QueryView query={query}>{() => query.isFetching && <Skeleton />}</QueryView>
    </Page>
  );
}
