import type { Page } from '@halewise/core/contracts/page';
import type { DrugMatch, DrugQuery } from '@halewise/core/drugs/drug';
import { z } from 'zod';
import { readCursor, toPage } from '../../http/paging';
import { notFound } from '../../http/refusal';
import { findAsSpelt, findByName, type NameMatch } from '../names/find-by-name';
import { SALT_WORDS } from '../names/salts';
import { ANY_FORM_WORD, capitalised, FORM_WORDS, keyWordsOf, wordsOf } from '../names/words';
import type { Directory } from './directory';
import type { Drug } from './drug';

const MAX_ABBREVIATION_LENGTH = 3;

function browse({ bundled }: Directory, { category, limit, cursor }: DrugQuery): Page<DrugMatch> {
  const [after = ''] = readCursor(cursor, z.tuple([z.string()])) ?? [];
  const listed = bundled
    .filter(({ entry, name }) => (!category || entry?.category === category) && name.localeCompare(after, 'en') > 0)
    .slice(0, limit + 1)
    .map((drug) => ({ ...drug, matchedName: drug.name, isGuess: false }));
  return toPage(listed, limit, ({ name }) => [name]);
}

function search({ nameIndexes }: Directory, { q, category, limit }: DrugQuery): Page<DrugMatch> {
  const items = findByName(q, nameIndexes)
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

export function drugOr404({ byId }: Directory, id: string): Drug {
  const drug = byId.get(id);
  if (!drug) throw notFound('medicine');
  return drug;
}

const contentsOf = ({ ingredients }: Drug): string => [...ingredients].sort().join();

/** The words name another form, or a second ingredient that reads like salts: "aspirin with calcium carbonate". */
function namesMore(words: string[], { item, matchedName }: NameMatch<Drug>): boolean {
  const own = [...FORM_WORDS[item.route], ...wordsOf([matchedName, ...item.ingredients].join(' '))];
  const forms = words.filter((word) => ANY_FORM_WORD.has(word));
  const otherSalts = words.filter((word) => SALT_WORDS.has(word) && !own.includes(word));
  const isAnotherForm = forms.length > 0 && !forms.some((word) => own.includes(word));
  return isAnotherForm || otherSalts.length > item.ingredients.length;
}

/** "Mag" does not name "mag oxide", though "ASA" names aspirin. */
function namesTooLittle(words: string[], { matchedName }: NameMatch<Drug>): boolean {
  const isShort = keyWordsOf(words).join('').length <= MAX_ABBREVIATION_LENGTH;
  return isShort && !wordsOf(matchedName).every((word) => words.includes(word));
}

/**
 * The medicine that a freely typed name can only mean. A misspelling is never trusted, as many names differ by a
 * letter or two. With no form given the oral one is taken, which errs towards warning.
 */
export function resolveName({ nameIndexes }: Directory, name: string): Drug | undefined {
  const [best, ...others] = findAsSpelt(name, nameIndexes).filter(({ fit }) => fit === 'whole');
  if (!best) return undefined;

  const rivals = others.filter(({ cost, item }) => cost <= best.cost && item.isImported === best.item.isImported);
  const isAmbiguous = rivals.some(({ item }) => contentsOf(item) !== contentsOf(best.item));
  const words = wordsOf(name);
  return isAmbiguous || namesMore(words, best) || namesTooLittle(words, best) ? undefined : best.item;
}
