import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { MyRecords } from '@/src/api/records';
import { copy } from '@/src/i18n/copy';
import { ConnectionNotice } from '@/src/offline/SyncNotice';
import { useAppSelector, useIsOnline } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import type { QueryState } from '@/src/ui/QueryView';

const words = copy.offline;

/** Says why the list of records may be out of date, if it may. */
export function SavedCopyNotice({ query: { data, refetch } }: { query: QueryState<MyRecords> }): ReactNode {
  const isOnline = useIsOnline();
  const isExpired = useAppSelector((state) => state.session.isExpired);

  if (isExpired) return <ConnectionNotice />;
  if (!data) return null;
  if (!isOnline) return <Banner tone="blue" icon={CloudOff} title={words.offline.title} message={words.savedCopy} />;
  if (!data.isSavedCopy) return null;
  const retry = { label: copy.common.tryAgain, onPress: refetch };
  return (
    <Banner tone="caution" icon={CloudOff} title={words.failed.title} message={words.savedCopy} actions={[retry]} />
  );
}
