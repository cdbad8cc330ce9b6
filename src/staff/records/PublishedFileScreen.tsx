import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePublishedRecordQuery } from '@/src/api/records';
import { useBorrowedShelf } from '@/src/files/shelves';
import { copy } from '@/src/i18n/copy';
import { RecordViewer } from '@/src/records/RecordViewer';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';

export function PublishedFileScreen(): ReactNode {
  const query = usePublishedRecordQuery(useLocalSearchParams<{ id: string }>().id);
  const shelf = useBorrowedShelf();
  if (query.data) return <RecordViewer record={query.data} shelf={shelf} />;
  return (
    <Page title={copy.records.title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
