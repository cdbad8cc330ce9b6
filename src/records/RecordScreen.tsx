import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useMarkRecordSeenMutation } from '@/src/api/records';
import { copy } from '@/src/i18n/copy';
import { GonePage } from '@/src/ui/page/GonePage';
import { PendingPage } from '@/src/ui/page/PendingPage';
import { RecordViewer } from './RecordViewer';
import { useMyRecords } from './use-my-records';

export function RecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMyRecords();
  const [markSeen] = useMarkRecordSeenMutation();
  const record = query.data?.items.find((one) => one.id === id);
  const isNew = record?.isNew;

  useEffect(() => {
    if (isNew) void markSeen(id);
  }, [id, isNew, markSeen]);

  if (record) return <RecordViewer record={record} otherParty={record.facilityName} shelf="records" />;
  const mayStillCome = query.isFetching || Boolean(query.error);
  return mayStillCome ? <PendingPage title={copy.records.title} query={query} /> : <GonePage />;
}
