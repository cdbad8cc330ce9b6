import { category as categoryContract, type Category } from '@halewise/core/drugs/medicine';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDrugsInInfiniteQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { Empty } from '@/src/ui/Empty';
import { GonePage } from '@/src/ui/page/GonePage';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { openDrug } from '../chosen-drug';
import { DrugRow } from './DrugRow';
import { CATEGORY_LOOKS } from './icons';

const words = copy.drugs.search;

function CategoryList({ category }: { category: Category }): ReactNode {
  const query = useDrugsInInfiniteQuery(category);
  return (
    <QueryListPage
      overline={words.title}
      title={copy.drugs.categories[category]}
      query={query}
      renderItem={(match) => <DrugRow match={match} onPick={openDrug} />}
      empty={<Empty {...CATEGORY_LOOKS[category]} {...words.emptyCategory} />}
    />
  );
}

export function CategoryScreen(): ReactNode {
  const { data: category } = categoryContract.safeParse(useLocalSearchParams().category);
  return category ? <CategoryList category={category} /> : <GonePage />;
}
