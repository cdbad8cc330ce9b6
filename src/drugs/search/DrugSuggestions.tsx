import type { DrugMatch } from '@halewise/core/drugs/drug';
import type { ReactNode } from 'react';
import { useDrugMatchesQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { Hint } from '@/src/ui/Hint';
import { shownData } from '@/src/ui/QueryView';
import { useDebounced } from '@/src/ui/use-debounced';
import { MatchList } from './DrugMatches';

const MAX_SUGGESTIONS = 4;

/** The directory's offers under a name being typed. The name can be saved without them, so a failure asks for no retry. */
export function DrugSuggestions({ text, onPick }: { text: string; onPick(match: DrugMatch): void }): ReactNode {
  const matches = shownData(useDrugMatchesQuery(useDebounced(text)))?.items;
  if (!matches) return null;
  if (matches.length === 0) return <Hint>{copy.drugs.search.notListed}</Hint>;
  return <MatchList matches={matches.slice(0, MAX_SUGGESTIONS)} onPick={onPick} />;
}
