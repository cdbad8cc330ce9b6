import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';
import { INDEXED_LIKENESS } from '../database/connect';

const MAX_WORDS = 6;
const MIN_LETTERS_TO_FORGIVE = 4;
/** The share of their trigrams that a typed word and a real one must have in common. */
export const LIKENESS = { exact: 1, oneSlip: 0.5, loose: INDEXED_LIKENESS };
// These are listed, because the index cannot serve "anything but a letter".
const MARKS_BEFORE_A_WORD = [...` -.,:&+#([/'’"“«`, '\\_'];

/** Lower case without accents. PostgreSQL does it, so that a generated column can keep a name in this form. */
export function folded(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** The index behind every search here. */
export function wordIndex(name: string, foldedText: SQLWrapper): IndexBuilder {
  return index(name).using('gin', sql`${foldedText} gin_trgm_ops`);
}

/** `word` is one of `wordsOf`, so it means nothing special in a pattern. */
export function startsAWord(foldedText: SQLWrapper, word: string): SQL {
  const patterns = [`${word}%`, ...MARKS_BEFORE_A_WORD.map((mark) => `%${mark}${word}%`)];
  return sql`${foldedText} like any (string_to_array(${folded(patterns.join('|'))}, '|'))`;
}

export function holdsWord(foldedText: SQLWrapper, word: string, likeness: number): SQL | undefined {
  const isAsTyped = startsAWord(foldedText, word);
  if (likeness === LIKENESS.exact || word.length < MIN_LETTERS_TO_FORGIVE) return isAsTyped;
  const isFoundByIndex = sql`${folded(word)} <<% ${foldedText}`;
  return or(isAsTyped, and(isFoundByIndex, sql`strict_word_similarity(${folded(word)}, ${foldedText}) >= ${likeness}`));
}

export function wordsOf(typed = ''): string[] {
  return typed.match(/[\p{L}\p{M}\p{N}]+/gu)?.slice(0, MAX_WORDS) ?? [];
}

/** Whether every typed word starts a word of the text or nearly is one, in any order. Undefined without words. */
export function matchesTyped(foldedText: SQLWrapper, typed?: string, likeness = LIKENESS.oneSlip): SQL | undefined {
  return and(...wordsOf(typed).map((word) => holdsWord(foldedText, word, likeness)));
}

/**
 * Searches for the words as they were typed, and allows for typos only when that finds nothing.
 * A later page says which of the two the first one was.
 */
export async function searchForgivingly<Row>(
  typed: string | undefined,
  search: (isForgiving: boolean) => Promise<Row[]>,
  wasForgiving?: boolean,
): Promise<{ rows: Row[]; isForgiving: boolean }> {
  if (!wasForgiving) {
    const rows = await search(false);
    if (rows.length > 0 || !typed || wasForgiving === false) return { rows, isForgiving: false };
  }
  return { rows: await search(true), isForgiving: true };
}
