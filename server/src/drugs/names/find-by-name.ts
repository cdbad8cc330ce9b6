import { nearWords } from './misspellings';
import type { Indexed, IndexedName, NameIndex } from './name-index';
import { ANY_FORM_WORD, keyWordsOf, VARIANT_WORDS, wordsOf } from './words';

export interface NameMatch<Item> {
  item: Item;
  matchedName: string;
  /** `whole`: a full name, rightly spelt. `start`: the beginning or a part of one. `guess`: only close. */
  fit: 'whole' | 'start' | 'guess';
  /** How far the typed words are from the name. */
  cost: number;
}

interface TypedWord {
  text: string;
  isKey: boolean;
  /** What an indexed word must start with to match. */
  stem: string;
  near: Map<string, number>;
}

const COST = {
  prefix: 2,
  slip: 2,
  fromAnotherName: 1,
  unmatchedDetail: 3,
  missedWord: 10,
  untypedWord: 1.5,
  notOwnName: 0.3,
  untypedForm: 0.5,
};
export const ONE_SLIP = COST.prefix + COST.slip;
const MAX_GUESSED_WORDS = 8;
/** Bounds the work for a word that thousands of imported products share, such as "relief". */
const MAX_CANDIDATES = 200;
const MIN_STEM_LETTERS = 4;
const SLIP_AFTER_STEM = 3;

function wordCost({ text, stem, near }: TypedWord, word: string): number {
  if (word === text) return 0;
  if (word.startsWith(text)) return COST.prefix;
  const slip = near.get(word) ?? (word.startsWith(stem) ? SLIP_AFTER_STEM : Infinity);
  return COST.prefix + COST.slip * slip;
}

function costAmong(typed: TypedWord, words: string[]): number {
  return words.reduce((least, word) => Math.min(least, wordCost(typed, word)), Infinity);
}

function untypedCount(typed: TypedWord[], name: IndexedName): number {
  return name.keyWords.filter((word) => typed.every((one) => wordCost(one, word) === Infinity)).length;
}

function nameCost(typed: TypedWord[], name: IndexedName, entry: Indexed<unknown>): number {
  const costs = typed.map((word) => {
    const cost = Math.min(costAmong(word, name.words), costAmong(word, entry.words) + COST.fromAnotherName);
    if (word.isKey) return cost;
    return entry.hints.includes(word.text) ? 0 : Math.min(cost, COST.unmatchedDetail);
  });
  return costs.reduce((sum, cost) => sum + cost, COST.untypedWord * untypedCount(typed, name));
}

/** Of equal matches, a medicine's own name comes first, and "Kenalog" before "Kenalog cream". */
function tieBreak(typed: TypedWord[], name: IndexedName): number {
  const hasUntypedForm = name.words.some((word) => ANY_FORM_WORD.has(word) && typed.every(({ text }) => text !== word));
  return (name.isOwn ? 0 : COST.notOwnName) + (hasUntypedForm ? COST.untypedForm : 0);
}

type Scored<Item> = NameMatch<Item> & { missed: number; bestWordCost: number; order: number };

function score<Item>(allTyped: TypedWord[], entry: Indexed<Item>): Scored<Item> {
  const typed = allTyped.filter((word) => !word.isKey || costAmong(word, entry.words) < Infinity);
  const missed = allTyped.length - typed.length;
  const { name, cost } = entry.names
    .map((one) => ({ name: one, cost: nameCost(typed, one, entry) }))
    .reduce((best, next) => (next.cost < best.cost ? next : best));

  const keyCosts = allTyped.filter(({ isKey }) => isKey).map((word) => costAmong(word, entry.words));
  const worstWord = Math.max(...keyCosts);
  const sureFit = worstWord === 0 && untypedCount(typed, name) === 0 ? 'whole' : 'start';
  return {
    item: entry.item,
    matchedName: name.shown,
    fit: worstWord > COST.prefix ? 'guess' : sureFit,
    cost: cost + COST.missedWord * missed,
    missed,
    bestWordCost: Math.min(...keyCosts),
    order: cost + entry.obscurity + tieBreak(typed, name),
  };
}

function candidatesFor<Item>({ text, stem, near }: TypedWord, indexes: NameIndex<Item>[]): Indexed<Item>[] {
  const named = indexes.flatMap(({ byWord }) => [text, ...near.keys()].map((word) => byWord.get(word) ?? []));
  const found = named.flatMap((entries) => entries.slice(0, MAX_CANDIDATES));
  for (const { byWord, maxCompletions } of indexes) {
    const room = found.length + maxCompletions;
    for (const entries of byWord.atPrefix(stem).values()) {
      found.push(...entries.slice(0, room - found.length));
      if (found.length >= room) break;
    }
  }
  return found;
}

/** The entries that match the most typed words, best first. */
function rank<Item>(typed: TypedWord[], indexes: NameIndex<Item>[]): Scored<Item>[] {
  const keys = typed.filter(({ isKey }) => isKey);
  // The "d" of "vitamin d" narrows what "vitamin" finds, but finds nothing by itself.
  const telling = keys.filter(({ text }, position) => position === 0 || text.length > 2);
  const candidates = new Set(telling.flatMap((word) => candidatesFor(word, indexes)));
  const scored = [...candidates].map((entry) => score(typed, entry));
  scored.sort((a, b) => a.missed - b.missed || a.order - b.order || a.matchedName.length - b.matchedName.length);
  // A bundled medicine is also in the index of imported brands.
  const seen = new Set<Item>();
  return scored.filter(({ item, missed }) => missed === scored[0]?.missed && !seen.has(item) && seen.add(item));
}

function asTyped(words: string[]): TypedWord[] {
  const keyWords = keyWordsOf(words);
  return words.map((text) => ({ text, isKey: keyWords.includes(text), stem: text, near: new Map() }));
}

function forgiving(word: TypedWord, indexes: NameIndex<unknown>[]): TypedWord {
  // A slip in a half-typed name is far from the whole name, so its last two letters are forgiven too.
  const stem = word.text.slice(0, Math.max(MIN_STEM_LETTERS, word.text.length - 2));
  return word.isKey ? { ...word, stem, near: nearWords(word.text, indexes) } : word;
}

/** What the text names or begins to name, best first. */
export function findAsSpelt<Item>(text: string, indexes: NameIndex<Item>[]): NameMatch<Item>[] {
  const words = wordsOf(text);
  const sure = (some: string[]): NameMatch<Item>[] => rank(asTyped(some), indexes).filter(({ fit }) => fit !== 'guess');
  const matches = sure(words);
  // "Hydro chlorothiazide" is one word.
  return matches.length > 0 || words.length < 2 ? matches : sure([keyWordsOf(words).join('')]);
}

/** The same, but when nothing is spelt that way, what the person may have meant. */
export function findByName<Item>(text: string, indexes: NameIndex<Item>[]): NameMatch<Item>[] {
  const matches = findAsSpelt(text, indexes);
  if (matches.length > 0) return matches;
  const words = wordsOf(text).filter((word) => !VARIANT_WORDS.has(word));
  const typed = asTyped(words.slice(0, MAX_GUESSED_WORDS)).map((word) => forgiving(word, indexes));
  // With a word unexplained, a faint likeness in another is chance: "grandmother's tonic" is not Mobic.
  const likely = rank(typed, indexes).filter(({ missed, bestWordCost }) => missed === 0 || bestWordCost <= ONE_SLIP);
  return likely.map((match) => ({ ...match, fit: 'guess' }));
}
