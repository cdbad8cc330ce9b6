import type { DrugMatch } from '@halewise/core/drugs/drug';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useDrugMatchesQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { QueryView } from '@/src/ui/QueryView';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { DrugRow } from './DrugRow';

const words = copy.drugs.search;

interface Picking {
  onPick(match: DrugMatch): void;
}

/** Near spellings are set apart, because one of them may be a different medicine. */
export function MatchList({ matches, onPick }: Picking & { matches: DrugMatch[] }): ReactNode {
  const row = (match: DrugMatch): ReactNode => <DrugRow key={match.id} match={match} onPick={onPick} />;
  const sure = matches.filter(({ isGuess }) => !isGuess);
  const guesses = matches.filter(({ isGuess }) => isGuess);
  return (
    <>
      {sure.length > 0 && <Rows>{sure.map(row)}</Rows>}
      {guesses.length > 0 && (
        <>
          <SectionLabel title={words.guesses} />
          <Rows>{guesses.map(row)}</Rows>
          <Hint>{words.guessHint}</Hint>
        </>
      )}
    </>
  );
}

export function DrugMatches({ text, onPick }: Picking & { text: string }): ReactNode {
  const query = useDrugMatchesQuery(text);
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length > 0 ? (
          <MatchList matches={items} onPick={onPick} />
        ) : (
          <Empty icon={SearchX} tone="violet" {...words.noMatch} />
        )
      }
    </QueryView>
  );
}
