import { foldText } from '@halewise/core/text/fold';
import { z } from 'zod';
import { readDataFile } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';
import { commaList } from './vocabulary';

const wordsFile = z.strictObject({ ignored: commaList, weak: commaList, same: z.record(z.string(), commaList) });

/** Applied in order, to bring British and American spellings and the forms of a word together. */
const STEM_RULES: [RegExp, string][] = [
  [/[ao]e(?!s?$)/g, 'e'],
  [/(?<=..)our/, 'or'],
  [/(?<=..)ie[sd]$/, 'y'],
  [/(?<=..[^sui])s$/, ''],
  [/(?<=...)(ness|ity)$/, ''],
  [/(?<=..at)ion$/, ''],
  [/(?<=...)iz/, 'is'],
  [/(?<=....)ly$/, ''],
  [/(?<=...)(ing|ed)$/, ''],
  [/(?<=...)[eiy]$/, ''],
  [/([^aeiou])\1$/, '$1'],
];

const stemOf = (word: string): string => STEM_RULES.reduce((stem, [from, to]) => stem.replace(from, to), word);

const wordLists = onFirstUse(() => {
  const { ignored, weak, same } = readDataFile('symptoms/words.yaml', wordsFile);
  const pairs = Object.entries(same).flatMap(([meaning, words]) => words.map((word) => [word, meaning] as const));
  const phrases = pairs.map(([word]) => word).filter((word) => word.includes(' '));
  return {
    ignored: new Set(ignored),
    weak: new Set(weak.map(stemOf)),
    meanings: new Map(pairs),
    wordPattern: new RegExp(`\\b(?:${phrases.sort((a, b) => b.length - a.length).join('|')})\\b|[a-z]+`, 'g'),
  };
});

/** The words of a text as they were spelt. A set phrase, such as "throwing up", counts as one. */
export function wordsOf(text: string): string[] {
  const plain = foldText(text)
    .replace(/['’]/g, '')
    .replace(/[^a-z]+/g, ' ');
  return plain.match(wordLists().wordPattern) ?? [];
}

/** What a word stands for: "tummy" and "abdominal" give the same, "headache" gives two, and "the" none. */
export function ideasOf(word: string): string[] {
  const { ignored, meanings } = wordLists();
  return ignored.has(word) ? [] : (meanings.get(word) ?? word).split(' ').map(stemOf);
}

/** Whether an idea, such as "left" or "severe", only tells close matches apart. */
export function isWeak(idea: string): boolean {
  return wordLists().weak.has(idea);
}

export function listedWords(): string[] {
  return [...wordLists().meanings.keys()];
}
