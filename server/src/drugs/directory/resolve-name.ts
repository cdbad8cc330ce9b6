import { findAsSpelt, type NameMatch } from '../names/find-by-name';
import { SALT_WORDS } from '../names/salts';
import { ANY_FORM_WORD, FORM_WORDS, keyWordsOf, wordsOf } from '../names/words';
import type { Directory } from './directory';
import type { Drug } from './drug';

type Match = NameMatch<Drug>;

const MAX_ABBREVIATION_LENGTH = 3;
/** Joins two ingredients, but not the two tablets of "3 mg + 1 mg". */
const JOINER = /(?:\band\b|\bwith\b|[+&])(?!\s*\d)/i;
/** "20/12.5 mg" or "5-325", but not "250 mg/5 ml" or "21 mg/24 h". */
const TWO_STRENGTHS = /\d\s*(?:mg\s*)?[/-]\s*[\d.]+(?![\d.]|\s*(?:ml|h))/i;

const contentsOf = ({ ingredients }: Drug): string => [...ingredients].sort().join();

function ownWords({ item, matchedName }: Match): string[] {
  return [...FORM_WORDS[item.route], ...wordsOf([matchedName, ...item.ingredients].join(' '))];
}

function namesAnotherForm(name: string, match: Match): boolean {
  const forms = wordsOf(name).filter((word) => ANY_FORM_WORD.has(word));
  return forms.length > 0 && !forms.some((word) => ownWords(match).includes(word));
}

/** A search passes over minerals and figures, which can be a second ingredient: "vitamin C with zinc", "Diovan 80/12.5". */
function namesAnotherIngredient(name: string, match: Match): boolean {
  const held = match.item.ingredients.length;
  const otherSalts = wordsOf(name).filter((word) => SALT_WORDS.has(word) && !ownWords(match).includes(word));
  const joinsMore = name.split(JOINER).length > Math.max(held, match.matchedName.split(JOINER).length);
  return joinsMore || otherSalts.length > held || (held === 1 && TWO_STRENGTHS.test(name));
}

/** A few letters count only as all of a name: "mag" is not "mag oxide", and "ASA" is aspirin and not 5-ASA. */
function namesTooLittle(name: string, { matchedName }: Match): boolean {
  const words = wordsOf(name);
  const isShort = keyWordsOf(words).join('').length <= MAX_ABBREVIATION_LENGTH;
  return isShort && !words.join('').includes(wordsOf(matchedName).join(''));
}

/** Other ingredients that fit the name better ("Tylenol 3" may be Tylenol No. 3), or as well (Zantac and Zantac 360). */
function isRival(other: Match, best: Match): boolean {
  if (other.item.isImported !== best.item.isImported || contentsOf(other.item) === contentsOf(best.item)) return false;
  if (other.cost !== best.cost) return other.cost < best.cost;
  // A mineral reads as a salt, so "folic acid" fits "ferrous sulfate with folic acid" too, without meaning it.
  const holdsBest = best.item.ingredients.every((name) => other.item.ingredients.includes(name));
  return other.fit === 'whole' && !(holdsBest && JOINER.test(other.matchedName));
}

/**
 * The medicine that a freely typed name can only mean. A misspelling is never trusted, as many names differ by a
 * letter or two. With no form given the everyday one is taken.
 */
export function resolveName({ nameIndexes }: Directory, name: string): Drug | undefined {
  const matches = findAsSpelt(name, nameIndexes).filter((match) => !namesTooLittle(name, match));
  const best = matches.find(({ fit }) => fit === 'whole');
  if (!best || matches.some((other) => isRival(other, best))) return undefined;

  const isDoubtful = namesAnotherForm(name, best) || namesAnotherIngredient(name, best);
  return isDoubtful ? undefined : best.item;
}
