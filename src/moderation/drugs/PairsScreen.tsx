import type { InteractionRow } from '@halewise/core/drugs/editor';
import { router } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { usePairsInfiniteQuery } from '@/src/api/drug-editor';
import { SeverityBadge } from '@/src/drugs/findings/SeverityBadge';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Row } from '@/src/ui/Row';
import { SearchBox } from '@/src/ui/SearchBox';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { useDebounced } from '@/src/ui/use-debounced';
import { pairTitle, signatureOf } from './wording';

const { editor } = copy.drugs;
const words = editor.pairs;

function PairRow({ pair }: { pair: InteractionRow }): ReactNode {
  const { drugA, drugB, severity, note, isRemoved, edit } = pair;
  return (
    <Row
      title={pairTitle(pair)}
      trailing={isRemoved ? <Badge tone="neutral" label={words.removed} /> : <SeverityBadge severity={severity} />}
      onPress={() => router.push({ pathname: '/moderator/interactions/pair', params: { drugA, drugB } })}
    >
      <Text variant="caption" numberOfLines={2}>
        {edit ? signatureOf(edit) : note}
      </Text>
    </Row>
  );
}

export function PairsScreen(): ReactNode {
  const [one, setOne] = useState('');
  const [another, setAnother] = useState('');
  const search = { q: useDebounced(one.trim()), other: useDebounced(another.trim()) };
  const query = usePairsInfiniteQuery(search);
  const isSearching = Boolean(search.q || search.other);

  const openPages = (): void => router.push('/moderator/drugs');
  return (
    <QueryListPage
      overline={editor.overline}
      title={words.title}
      actions={
        <Button variant="secondary" size="small" icon={BookOpen} label={editor.text.title} onPress={openPages} />
      }
      query={query}
      renderItem={(pair) => <PairRow pair={pair} />}
      empty={<Empty icon={Blend} tone="violet" {...(isSearching ? words.noMatch : words.noEdits)} />}
      footer={<Button icon={Plus} label={words.add} onPress={() => router.push('/moderator/interactions/new')} />}
    >
      <SearchBox label={words.search} value={one} onChange={setOne} />
      <SearchBox label={words.searchOther} value={another} onChange={setAnother} />
      <SectionLabel title={isSearching ? words.found : words.edited} />
    </QueryListPage>
  );
}
