import { foldText } from '@halewise/core/text/fold';
import { and, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { holdsWord, LIKENESS, wordsOf } from '../../facilities/name-search';
import { facilities } from '../../facilities/tables';
import { doctors } from '../tables';
import { categoriesMisspeltAs, categoriesNamedBy } from './categories';

/** What a row can be found by. */
interface Listing {
  foldedNames: SQLWrapper;
  categories: SQLWrapper[];
}

export const FACILITY: Listing = { foldedNames: facilities.searchName, categories: [facilities.kind] };
export const DOCTOR: Listing = {
  foldedNames: sql`(${doctors.searchName} || ' ' || ${facilities.searchName})`,
  categories: [sql`'doctor'`, doctors.specialty, facilities.kind],
};

function answersToWord(listing: Listing, word: string, isForgiving: boolean): SQL | undefined {
  const named = categoriesNamedBy(foldText(word));
  // A word that we know is no typo, even where it finds nobody: a town without a urologist must not offer a neurologist.
  const mayBeTypo = isForgiving && named.length === 0;
  const meant = mayBeTypo ? categoriesMisspeltAs(foldText(word)) : named;
  return or(
    ...listing.categories.map((category) => inArray(category, meant)),
    holdsWord(listing.foldedNames, word, mayBeTypo ? LIKENESS.loose : LIKENESS.exact),
  );
}

/** Whether each typed word is in the row's names or names one of its categories. Undefined without words. */
export function answersTo(listing: Listing, typed: string | undefined, isForgiving: boolean): SQL | undefined {
  return and(...wordsOf(typed).map((word) => answersToWord(listing, word, isForgiving)));
}
