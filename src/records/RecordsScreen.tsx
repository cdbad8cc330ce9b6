import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ADD_DOCUMENT, DocumentList } from '@/src/documents/DocumentList';
import { copy } from '@/src/i18n/copy';
import { RoundButton } from '@/src/ui/RoundButton';
import { SearchBox } from '@/src/ui/SearchBox';
import { Segments } from '@/src/ui/Segments';
import { RecordList } from './RecordList';

const words = copy.records;

const FROM_HOSPITALS = {
  List: RecordList,
  searchLabel: words.searchRecords,
  action: <RoundButton icon={QrCode} label={words.code.title} onPress={() => router.push('/patient-code')} />,
};
const MY_DOCUMENTS = {
  List: DocumentList,
  searchLabel: words.searchDocuments,
  action: <RoundButton {...ADD_DOCUMENT} />,
};
const VIEWS = [
  { value: FROM_HOSPITALS, label: words.fromHospitals },
  { value: MY_DOCUMENTS, label: copy.documents.title },
];

export function RecordsScreen(): ReactNode {
  const [view, setView] = useState(FROM_HOSPITALS);
  // Null while the search box is closed.
  const [search, setSearch] = useState<string | null>(null);

  const actions = (
    <>
      {search === null ? (
        <RoundButton icon={Search} label={words.search} onPress={() => setSearch('')} />
      ) : (
        <RoundButton icon={X} label={words.closeSearch} onPress={() => setSearch(null)} />
      )}
      {view.action}
    </>
  );
  return (
    <view.List isRoot title={words.title} actions={actions} search={search ?? ''}>
      <Segments options={VIEWS} value={view} onChange={setView} />
      {search !== null && <SearchBox label={view.searchLabel} value={search} onChange={setSearch} autoFocus />}
    </view.List>
  );
}
