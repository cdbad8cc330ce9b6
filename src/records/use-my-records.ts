import { useEffect } from 'react';
import { useMyRecordsQuery, type MyRecords } from '@/src/api/records';
import { useDevice } from '@/src/device/context';
import { keepOnly, type FileId } from '@/src/files/shelves';
import type { QueryState } from '@/src/ui/QueryView';

export const recordFile = (key: string): FileId => ({ key, mime: 'application/pdf' });

/** All of a patient's records, so that filters and search work offline. A withdrawn one's file leaves the phone. */
export function useMyRecords(): QueryState<MyRecords> {
  const { files } = useDevice();
  const query = useMyRecordsQuery();
  const records = query.data?.items;

  useEffect(() => {
    if (!records) return;
    const keys = records.flatMap(({ fileKey }) => fileKey ?? []);
    void keepOnly(files, 'records', keys.map(recordFile));
  }, [files, records]);

  return query;
}
