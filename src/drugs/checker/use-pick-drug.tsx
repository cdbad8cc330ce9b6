import type { DrugMatch } from '@halewise/core/drugs/drug';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Hint } from '@/src/ui/Hint';
import { useSheet } from '@/src/ui/overlay/sheets';
import { asChosen, type ChosenDrug } from '../chosen-drug';
import { DrugChips } from '../search/DrugChips';
import { DrugMatches } from '../search/DrugMatches';
import { useRecentSearches } from '../search/recent-searches';
import { Search } from '../search/Search';

const { checker, search } = copy.drugs;

function DrugPicker({ mine, onPick }: { mine: ChosenDrug[]; onPick(drug: ChosenDrug): void }): ReactNode {
  const { recent, remember } = useRecentSearches();

  function pickMatch(match: DrugMatch): void {
    remember(asChosen(match));
    onPick(asChosen(match));
  }

  const shortcuts = (
    <>
      <Hint>{checker.pickHint}</Hint>
      <DrugChips title={checker.mine} drugs={mine} onPick={onPick} />
      <DrugChips title={search.recent} drugs={recent} onPick={onPick} />
    </>
  );
  return (
    <Search label={search.label} isInSheet>
      {(text) => (text ? <DrugMatches text={text} onPick={pickMatch} /> : shortcuts)}
    </Search>
  );
}

/** Asks for a medicine from the directory, offering the person's own before they type. */
export function usePickDrug(): (mine: ChosenDrug[]) => Promise<ChosenDrug | null> {
  const openSheet = useSheet();
  return (mine) => openSheet<ChosenDrug>(checker.add, (close) => <DrugPicker mine={mine} onPick={close} />);
}
