import SearchableMap from 'minisearch/SearchableMap';
import { soundOf } from './sound';
import { keyWordsOf, wordsOf } from './words';

/** Something to be found by name. */
export interface Named<Item> {
  item: Item;
  /** Its own name first. */
  names: string[];
  /** Other ways to spell its own name, which are matched but never shown. */
  spellings?: string[];
  /** Words that fit it without naming it, such as "cream". */
  hints?: string[];
  /** From 0 to 2. Of two equal matches, the lower comes first. */
  obscurity: number;
}

export interface IndexedName {
  shown: string;
  isOwn: boolean;
  words: string[];
  keyWords: string[];
}

export interface Indexed<Item> {
  item: Item;
  names: IndexedName[];
  words: string[];
  hints: string[];
  obscurity: number;
}

/** How hard a search tries. The limits of a large index keep its cost from growing with it. */
export interface Effort {
  /** The most slips forgiven in a word. */
  maxEdits: number;
  /** The most entries considered for the start of a word. */
  maxCompletions: number;
  matchesByEar: boolean;
}

export const SMALL_INDEX: Effort = { maxEdits: 3, maxCompletions: Infinity, matchesByEar: true };
export const LARGE_INDEX: Effort = { maxEdits: 1, maxCompletions: 20, matchesByEar: false };

export interface NameIndex<Item> extends Effort {
  byWord: SearchableMap<Indexed<Item>[]>;
  bySound: SearchableMap<Set<string>>;
}

function indexedNames({ names, spellings = [] }: Named<unknown>): IndexedName[] {
  const [own = ''] = names;
  const read = (spelling: string, shown: string): IndexedName[] => {
    const words = wordsOf(spelling);
    // "Pepto-Bismol" is also typed as one word.
    const readings = spelling.includes('-') ? [words, [words.join('')]] : [words];
    return readings.map((some) => ({ shown, isOwn: spelling === own, words: some, keyWords: keyWordsOf(some) }));
  };
  return [...names.flatMap((name) => read(name, name)), ...spellings.flatMap((spelling) => read(spelling, own))];
}

export function addToIndex<Item>(index: NameIndex<Item>, named: Named<Item>): void {
  const names = indexedNames(named);
  const words = [...new Set(names.flatMap((name) => name.words))];
  const indexed = { item: named.item, names, words, hints: named.hints ?? [], obscurity: named.obscurity };
  for (const word of new Set(names.flatMap((name) => name.keyWords))) {
    index.byWord.fetch(word, () => []).push(indexed);
    if (index.matchesByEar) index.bySound.fetch(soundOf(word), () => new Set()).add(word);
  }
}

export function indexNames<Item>(all: Named<Item>[], effort: Effort): NameIndex<Item> {
  const index: NameIndex<Item> = { byWord: new SearchableMap(), bySound: new SearchableMap(), ...effort };
  for (const named of all) addToIndex(index, named);
  return index;
}
