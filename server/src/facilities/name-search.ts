import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

const MAX_WORDS = 6;
const MIN_LETTERS_TO_FORGIVE = 4;
/** The share of their trigrams that a typed word and a real one must have in common. */
export const LIKENESS = { exact: 1, oneSlip: 0.5, loose: 0.3 };

/** Lower case without accents. PostgreSQL does it, so that a generated column can keep a name in this form. */
export function folded(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** The index that finds a word of three letters or more in a text, as typed or with one slip. */
export function wordIndex(name: string, foldedText: SQLWrapper): IndexBuilder {
  return index(name).using('gin', sql`${foldedText} gin_trgm_ops`);
}

export function holdsWord(foldedText: SQLWrapper, word: string, likeness: number): SQL | undefined {
  const startsAWord = and(
    sql`${foldedText} like ${folded(`%${word}%`)}`,
    sql`strpos(' ' || translate(${foldedText}, '-_.(/''’', '       '), ' ' || ${folded(word)}) > 0`,
  );
  if (likeness === LIKENESS.exact || word.length < MIN_LETTERS_TO_FORGIVE) return startsAWord;
  // This operator can use `wordIndex`, but knows only PostgreSQL's own threshold, which is 0.5.
  if (likeness === LIKENESS.oneSlip) return or(startsAWord, sql`${folded(word)} <<% ${foldedText}`);
  return or(startsAWord, sql`strict_word_similarity(${folded(word)}, ${foldedText}) >= ${likeness}`);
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
