import type { HospitalRecord } from '@halewise/core/records/record';
import { useEffect } from 'react';
import { useMyRecordsInfiniteQuery } from '@/src/api/records';
import { useDevice } from '@/src/device/context';
import { keepOnly, type FileId } from '@/src/files/shelves';
import { itemsOf, type ListQuery } from '@/src/ui/page/QueryListPage';

export const recordFile = (key: string): FileId => ({ key, mime: 'application/pdf' });

/** All of a patient's records, so that filters and search work offline. A withdrawn one's file leaves the phone. */
export function useMyRecords(): { query: ListQuery<HospitalRecord>; records: HospitalRecord[] } {
  const { files } = useDevice();
  const query = useMyRecordsInfiniteQuery();
  const { data, hasNextPage, fetchNextPage } = query;
  const isSettled = !query.isFetching && !query.error;

  useEffect(() => {
    if (!data || !isSettled) return;
    if (hasNextPage) return void fetchNextPage();
    const keys = data.pages.flatMap(({ items }) => items).flatMap(({ fileKey }) => fileKey ?? []);
    void keepOnly(files, 'records', keys.map(recordFile));
  }, [files, data, isSettled, hasNextPage, fetchNextPage]);

  return { query, records: itemsOf(query) };
}
