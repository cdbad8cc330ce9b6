import type { RecordType } from '@halewise/core/records/record';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { usePublishedRecordsInfiniteQuery } from '@/src/api/records';
import { useWorkplaceQuery } from '@/src/api/workplace';
import { useToday } from '@/src/device/use-now';
import { monthHeading } from '@/src/documents/month-heading';
import { copy } from '@/src/i18n/copy';
import { RECORD_LOOKS, RecordRow } from '@/src/records/RecordRow';
import { TYPE_FILTERS } from '@/src/records/type-filter';
import { Button } from '@/src/ui/Button';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { SearchBox } from '@/src/ui/SearchBox';
import { useDebounced } from '@/src/ui/use-debounced';
import { useRefetchOnReturn } from '@/src/ui/use-refetch-on-return';

const words = copy.records.staff;
const PUBLISH = { icon: Plus, onPress: () => router.push('/staff/publish') };

export function PublishedScreen(): ReactNode {
  const today = useToday();
  const facilityName = useWorkplaceQuery().data?.name;
  const [type, setType] = useState<RecordType>();
  const [search, setSearch] = useState('');
  const q = useDebounced(search);
  const query = usePublishedRecordsInfiniteQuery({ type, q });
  useRefetchOnReturn(query);

  const empty =
    type || q ? (
      <Empty icon={SearchX} tone="blue" {...copy.records.noMatch} />
    ) : (
      <Empty
        {...RECORD_LOOKS.lab_report}
        {...words.empty}
        action={{ ...PUBLISH, variant: 'secondary', label: words.empty.action }}
      />
    );
  return (
    <QueryListPage
      isRoot
      overline={facilityName}
      title={copy.records.title}
      actions={<Button {...PUBLISH} size="small" label={words.publish} />}
      query={query}
      sectionOf={({ issuedAt }) => monthHeading(issuedAt, today)}
      renderItem={(record) => (
        <RecordRow
          record={record}
          otherParty={record.patientName ?? words.unlinked}
          onPress={() => router.push(`/staff/records/${record.id}`)}
        />
      )}
      empty={empty}
    >
      <SearchBox label={words.search} value={search} onChange={setSearch} />
      <ChipStrip>
        <ChoiceChips options={TYPE_FILTERS} value={type} onChange={setType} />
      </ChipStrip>
    </QueryListPage>
  );
}
