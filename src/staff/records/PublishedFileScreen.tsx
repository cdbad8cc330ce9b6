import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePublishedRecordQuery } from '@/src/api/records';
import { useBorrowedShelf } from '@/src/files/shelves';
import { copy } from '@/src/i18n/copy';
import { RecordViewer } from '@/src/records/RecordViewer';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';

export function PublishedFileScreen(): ReactNode {
  const query = usePublishedRecordQuery(useLocalSearchParams<{ id: string }>().id);
  const shelf = useBorrowedShelf();
  return (
    <WhenLoaded title={copy.records.title} query={query}>
      {(record) => (
        <RecordViewer record={record} otherParty={record.patientName ?? copy.records.staff.unlinked} shelf={shelf} />
      )}
    </WhenLoaded>
  );
}
