import type { NameIndex } from './name-index';
import { soundOf } from './sound';

const MIN_LETTERS = 4;
const LETTERS_PER_EDIT = 2.5;
const SLIP_BY_EAR = 1.4;

const lettersOf = (word: string): string => [...word].sort().join('');

/** Writing by ear and swapping two letters are likelier slips than others; a wrong first letter is a rarer one. */
function slipSize(typed: string, word: string, edits: number): number {
  if (soundOf(typed) === soundOf(word) || lettersOf(typed) === lettersOf(word)) return edits / 3;
  return typed[0] === word[0] ? edits : edits + 0.5;
}

/** The indexed words that a typed word may be a misspelling of, each with the size of the slip. */
export function nearWords(typed: string, indexes: NameIndex<unknown>[]): Map<string, number> {
  if (typed.length < MIN_LETTERS) return new Map();
  const forgiven = Math.floor(typed.length / LETTERS_PER_EDIT);
  const near = indexes.flatMap(({ byWord, maxEdits }) => [...byWord.fuzzyGet(typed, Math.min(forgiven, maxEdits))]);
  const alike = indexes.flatMap(({ bySound }) => [...(bySound.get(soundOf(typed)) ?? [])]);
  const asLong = alike.filter((word) => Math.abs(word.length - typed.length) <= forgiven);
  const slips = new Map(asLong.map((word) => [word, SLIP_BY_EAR]));
  for (const [word, [, edits]] of near) slips.set(word, slipSize(typed, word, edits));
  return slips;
}
