import type { RecordType } from '@halewise/core/records/record';
import { hasEveryWord } from '@halewise/core/text/has-every-word';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { monthHeading } from '@/src/documents/month-heading';
import { copy } from '@/src/i18n/copy';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { ListPage } from '@/src/ui/page/ListPage';
import type { PageProps } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { useRefetchOnReturn } from '@/src/ui/use-refetch-on-return';
import { ANY_FACILITY, FacilityChip } from './FacilityChip';
import { RECORD_LOOKS, RecordRow } from './RecordRow';
import { SavedCopyNotice } from './SavedCopyNotice';
import { TYPE_FILTERS } from './type-filter';
import { useMyRecords } from './use-my-records';

const words = copy.records;
const SHOW_CODE = { icon: QrCode, label: words.empty.action, onPress: () => router.push('/patient-code') };

export function RecordList({ search, children, ...page }: PageProps & { search: string }): ReactNode {
  const query = useMyRecords();
  const records = query.data?.items ?? [];
  const today = useToday();
  const [type, setType] = useState<RecordType>();
  const [facilityId, setFacilityId] = useState(ANY_FACILITY);
  useRefetchOnReturn(query);

  const shown = records
    .filter((record) => !type || record.type === type)
    .filter((record) => facilityId === ANY_FACILITY || record.facilityId === facilityId)
    .filter((record) => hasEveryWord(search, [record.title, record.facilityName]));
  const empty =
    records.length === 0 ? (
      <Empty {...RECORD_LOOKS.lab_report} {...words.empty} action={SHOW_CODE} />
    ) : (
      <Empty icon={SearchX} tone="blue" {...words.noMatch} />
    );

  return (
    <ListPage
      {...page}
      items={shown}
      sectionOf={({ issuedAt }) => monthHeading(issuedAt, today)}
      renderItem={(record) => (
        <RecordRow
          record={record}
          otherParty={record.facilityName}
          isNew={record.isNew}
          onPress={() => router.push(`/records/${record.id}`)}
        />
      )}
      onRefresh={query.refetch}
    >
      {children}
      {records.length > 0 && (
        <ChipStrip>
          <ChoiceChips options={TYPE_FILTERS} value={type} onChange={setType} />
          <FacilityChip records={records} facilityId={facilityId} onChange={setFacilityId} />
        </ChipStrip>
      )}
      <SavedCopyNotice query={query} />
      <QueryView query={query}>{() => shown.length === 0 && empty}</QueryView>
    </ListPage>
  );
}
