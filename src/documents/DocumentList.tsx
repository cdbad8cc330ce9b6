import { documentKind, documentLog, type DocumentKind } from '@halewise/core/documents/document';
import { hasEveryWord } from '@halewise/core/text/has-every-word';
import { router } from 'expo-router';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useServices } from '@/src/store/hooks';
import { useEntries } from '@/src/store/logs/hooks';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { optionsOf } from '@/src/ui/option';
import { ListPage } from '@/src/ui/page/ListPage';
import type { PageProps } from '@/src/ui/page/Page';
import { DocumentRow } from './DocumentRow';
import { monthHeading } from './month-heading';

const words = copy.documents;
const KINDS = [{ value: null, label: words.all }, ...optionsOf(documentKind.options, words.filters)];

export const ADD_DOCUMENT = { icon: Plus, label: words.add, onPress: () => router.push('/documents/new') };

export function DocumentList({ search, children, ...page }: PageProps & { search: string }): ReactNode {
  const { sync } = useServices();
  const today = useToday();
  const documents = useEntries(documentLog);
  const [kind, setKind] = useState<DocumentKind | null>(null);
  const shown = documents
    .filter((document) => kind === null || document.kind === kind)
    .filter(({ title, doctorName, notes }) => hasEveryWord(search, [title, doctorName, notes]))
    .reverse();

  const nothingYet = (
    <WhenHistoryKnown>
      <Empty icon={FolderHeart} tone="blue" {...words.empty} action={ADD_DOCUMENT} />
    </WhenHistoryKnown>
  );
  return (
    <ListPage
      {...page}
      items={shown}
      sectionOf={({ date }) => monthHeading(date, today)}
      renderItem={(document) => <DocumentRow document={document} />}
      empty={documents.length === 0 ? nothingYet : <Empty icon={SearchX} tone="blue" {...words.noMatch} />}
      onRefresh={sync.run}
    >
      {children}
      {documents.length > 0 && (
        <ChipStrip>
          <ChoiceChips options={KINDS} value={kind} onChange={setKind} />
        </ChipStrip>
      )}
      <SyncNotice />
    </ListPage>
  );
}
