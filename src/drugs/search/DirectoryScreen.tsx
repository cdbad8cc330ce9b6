import type { DrugMatch } from '@halewise/core/drugs/drug';
import { category } from '@halewise/core/drugs/medicine';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Grid } from '@/src/ui/Grid';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Tile } from '@/src/ui/Tile';
import { CheckerRow } from '../checker/CheckerRow';
import { asChosen, openDrug } from '../chosen-drug';
import { DrugChips } from './DrugChips';
import { DrugMatches } from './DrugMatches';
import { CATEGORY_LOOKS } from './icons';
import { useRecentSearches } from './recent-searches';
import { Search } from './Search';

const words = copy.drugs.search;

function BeforeTyping(): ReactNode {
  const { recent, clear } = useRecentSearches();
  const forget = { label: words.clear, spokenLabel: copy.common.clear(words.recent), onPress: clear };
  return (
    <>
      <Rows>
        <CheckerRow />
      </Rows>
      <DrugChips title={words.recent} drugs={recent} onPick={openDrug} action={forget} />
      <SectionLabel title={words.browse} />
      <Grid columns={3}>
        {category.options.map((key) => (
          <Tile
            key={key}
            {...CATEGORY_LOOKS[key]}
            label={copy.drugs.categories[key]}
            onPress={() => router.push(`/drugs/categories/${key}`)}
          />
        ))}
      </Grid>
    </>
  );
}

export function DirectoryScreen(): ReactNode {
  const { remember } = useRecentSearches();

  function open(match: DrugMatch): void {
    remember(asChosen(match));
    openDrug(asChosen(match));
  }

  return (
    <Page overline={copy.drugs.overline} title={words.title}>
      <Search label={words.label}>
        {(text) => (text ? <DrugMatches text={text} onPick={open} /> : <BeforeTyping />)}
      </Search>
    </Page>
  );
}
