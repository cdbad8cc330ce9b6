import type { Page } from '@halewise/core/contracts/page';
import type { DrugMatch, DrugQuery } from '@halewise/core/drugs/drug';
import { capitalised } from '@halewise/core/text/capitalised';
import { z } from 'zod';
import { readCursor, toPage } from '../../http/paging';
import { findByName } from '../names/find-by-name';
import { keyWordsOf, wordsOf } from '../names/words';
import type { Directory } from './directory';
import { ruleIngredients } from './ingredients';

function browse({ bundled }: Directory, { category, limit, cursor }: DrugQuery): Page<DrugMatch> {
  const [after = ''] = readCursor(cursor, z.tuple([z.string()])) ?? [];
  const listed = bundled
    .filter(({ entry, name }) => (!category || entry?.category === category) && name.localeCompare(after, 'en') > 0)
    .slice(0, limit + 1)
    .map((drug) => ({ ...drug, matchedName: drug.name, isGuess: false }));
  return toPage(listed, limit, ({ name }) => [name]);
}

/** A real ingredient that the directory lacks is no misspelling: bosentan must not be offered as losartan. */
const isKnownIngredient = (text: string): boolean => ruleIngredients().has(keyWordsOf(wordsOf(text)).join(' '));

function search({ nameIndexes }: Directory, { q, category, limit }: DrugQuery): Page<DrugMatch> {
  const matches = findByName(q, nameIndexes);
  if (matches[0]?.fit === 'guess' && isKnownIngredient(q)) return { items: [], nextCursor: null };

  const items = matches
    .filter(({ item }) => !category || item.entry?.category === category)
    .slice(0, limit)
    .map(({ item, matchedName, fit }) => ({
      ...item,
      matchedName: capitalised(matchedName),
      isGuess: fit === 'guess',
    }));
  return { items, nextCursor: null };
}

export function listDrugs(directory: Directory, query: DrugQuery): Page<DrugMatch> {
  return query.q ? search(directory, query) : browse(directory, query);
}
