import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const MAX_WORDS = 6;
// A shorter word shares half of its trigrams with too many others.
const MIN_LETTERS_TO_FORGIVE = 5;
const MIN_SHARED_TRIGRAMS = 0.5;

/** Lower case without accents. PostgreSQL does it, so that a generated column can keep a name in this form. */
export function folded(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;
}

function holdsWord(foldedText: SQLWrapper, word: string): SQL | undefined {
  const startsAWord = sql`strpos(' ' || translate(${foldedText}, '-_''’', '    '), ' ' || ${folded(word)}) > 0`;
  const isNearMiss = sql`word_similarity(${folded(word)}, ${foldedText}) >= ${MIN_SHARED_TRIGRAMS}`;
  return word.length < MIN_LETTERS_TO_FORGIVE ? startsAWord : or(startsAWord, isNearMiss);
}

/** Whether every typed word starts a word of the text or nearly is one, in any order. No words match everything. */
export function matchesTyped(foldedText: SQLWrapper, typed = ''): SQL | undefined {
  const words = typed.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return and(...words.slice(0, MAX_WORDS).map((word) => holdsWord(foldedText, word)));
}
