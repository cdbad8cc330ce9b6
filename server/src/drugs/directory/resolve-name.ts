import { findAsSpelt, type NameMatch } from '../names/find-by-name';
import { SALT_WORDS } from '../names/salts';
import { ANY_FORM_WORD, FORM_WORDS, keyWordsOf, wordsOf } from '../names/words';
import type { Directory } from './directory';
import type { Drug } from './drug';

const MAX_ABBREVIATION_LENGTH = 3;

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
