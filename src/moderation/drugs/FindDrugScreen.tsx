import type { DrugMatch } from '@halewise/core/drugs/drug';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { DrugMatches } from '@/src/drugs/search/DrugMatches';
import { Search } from '@/src/drugs/search/Search';
import { copy } from '@/src/i18n/copy';
import { Empty } from '@/src/ui/Empty';
import { Page } from '@/src/ui/page/Page';

const { editor, search } = copy.drugs;

function open({ id }: DrugMatch): void {
  router.push({ pathname: '/moderator/drugs/[id]', params: { id } });
}

export function FindDrugScreen(): ReactNode {
  const prompt = <Empty icon={BookOpen} tone="violet" {...editor.text.start} />;
  return (
    <Page overline={editor.overline} title={editor.text.title}>
      <Search label={search.label}>{(text) => (text ? <DrugMatches text={text} onPick={open} /> : prompt)}</Search>
    </Page>
  );
}
