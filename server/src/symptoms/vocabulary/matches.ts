import SearchableMap from 'minisearch/SearchableMap';
import { onFirstUse } from '../../bundled/on-first-use';
import { vocabulary, type Term } from './vocabulary';
import { ideasOf, isWeak, listedWords, wordsOf } from './words';

const MAX_WORDS = 20;
const EXACT_SCORE = 2;
const WHOLE_MATCH = 0.95;
const MIN_SCORE = 0.25;
const WEAK_WEIGHT = 0.8;
const UNKNOWN_WEIGHT = 3;
/** Half a name is worth well under half a match: "heavy drinker" is not "heavy bleeding". */
const PARTIAL_POWER = 1.6;
/** How much of a name must be typed for it to stand beside a word that has nothing to do with it. */
const MOST_OF_A_NAME = 0.74;
/** How much less a typed word counts against a name that lacks it than the name's own words do when not typed. */
const SPARE_WORD_COST = 0.45;
/** The same, when another name for that symptom has the word. */
const RELATED_WORD_COST = 0.15;
const CREDIT = { exact: 1, completed: 0.8, corrected: 0.75, longerWord: 0.5 };
const LETTERS_PER_EDIT = 4;
const MAX_EDITS = 2;

interface Name {
  term: Term;
  spelling: string;
  ideas: string[];
  /** The ideas in all of the term's names. */
  related: Set<string>;
}

export interface Match {
  term: Term;
  score: number;
}

/** The ideas that one typed word may stand for, each with how sure that reading is. */
type Readings = Map<string, number>;

const index = onFirstUse(() => {
  const namesByIdea = new Map<string, Name[]>();
  const spellings = new SearchableMap<string[]>();
  for (const term of vocabulary().values()) {
    const names = [term.name, ...term.also].map(wordsOf);
    const related = new Set(names.flat().flatMap(ideasOf));
    for (const words of names) {
      const name = { term, related, spelling: words.join(' '), ideas: [...new Set(words.flatMap(ideasOf))] };
      for (const idea of name.ideas) namesByIdea.set(idea, [...(namesByIdea.get(idea) ?? []), name]);
    }
    for (const word of names.flat()) spellings.set(word, ideasOf(word));
  }
  for (const word of listedWords()) spellings.set(word, ideasOf(word));

  const rarityOf = (names: Name[]): number =>
    Math.log(1 + vocabulary().size / new Set(names.map(({ term }) => term)).size);
  const weights = new Map(
    [...namesByIdea].map(([idea, names]) => [idea, isWeak(idea) ? WEAK_WEIGHT : rarityOf(names)]),
  );
  return { namesByIdea, spellings, weights };
});

const weightOf = (idea: string): number => index().weights.get(idea) ?? (isWeak(idea) ? WEAK_WEIGHT : UNKNOWN_WEIGHT);
const withCredit = (ideas: string[], credit: number): Readings => new Map(ideas.map((idea) => [idea, credit]));
const sortedLetters = (word: string): string => [...word].sort().join('');

/** The ideas of the known word that is nearest in spelling, if one is near. Swapped letters count as one slip. */
function correctionOf(typed: string): string[] {
  const forgiven = Math.min(MAX_EDITS, Math.floor(typed.length / LETTERS_PER_EDIT));
  const [nearest] = [...index().spellings.fuzzyGet(typed, MAX_EDITS)]
    .map(([word, [ideas, edits]]) => ({ word, ideas, slips: sortedLetters(word) === sortedLetters(typed) ? 1 : edits }))
    .filter(({ word, slips }) => slips <= forgiven && word[0] === typed[0])
    .sort((a, b) => a.slips - b.slips || b.word.length - a.word.length);
  return nearest?.ideas ?? [typed];
}

function readWord(word: string, isLast: boolean): Readings[] {
  const ideas = ideasOf(word);
  const completions = isLast ? [...index().spellings.atPrefix(word).values()].flat() : [];
  if (ideas.every((idea) => index().weights.has(idea) || isWeak(idea))) {
    const longerWords = completions.filter((idea) => !ideas.includes(idea));
    return ideas.map((idea) => withCredit(longerWords, CREDIT.longerWord).set(idea, CREDIT.exact));
  }
  if (completions.length > 0) return [withCredit(completions, CREDIT.completed)];
  return correctionOf(word).map((idea) => withCredit([idea], CREDIT.corrected));
}

function spareCost(readings: Readings, { ideas, related }: Name): number {
  if (ideas.some((idea) => readings.has(idea))) return 0;
  const [likeliest] = [...readings].reduce((best, next) => (next[1] > best[1] ? next : best));
  return weightOf(likeliest) * (related.has(likeliest) ? RELATED_WORD_COST : SPARE_WORD_COST);
}

/** From 0 to 1: how much of the name was typed, less a little for what was typed besides. */
function scoreOf(name: Name, typed: Readings[]): number {
  let matched = 0;
  let whole = 0;
  for (const idea of name.ideas) {
    matched += weightOf(idea) * Math.max(...typed.map((readings) => readings.get(idea) ?? 0));
    whole += weightOf(idea);
  }
  const spare = typed.reduce((cost, readings) => cost + spareCost(readings, name), 0);
  const hasForeignWord = typed.some(
    (readings) => ![...readings.keys()].some((idea) => name.related.has(idea) || isWeak(idea)),
  );
  if (hasForeignWord && matched / whole < MOST_OF_A_NAME) return 0;
  return (matched / whole) ** PARTIAL_POWER * (whole / (whole + spare));
}

/** "No urine" names a symptom. "No blood in the urine" denies one, and must not find the first. */
function absencesAmong(names: Name[], typed: Readings[]): Name[] {
  const mayBeDenial = names.some((name) => scoreOf(name, typed.slice(1)) >= WHOLE_MATCH);
  return names.filter((name) => name.ideas.includes('no') && (!mayBeDenial || scoreOf(name, typed) >= WHOLE_MATCH));
}

/** Best first. A symptom comes once for each of its names that matches. */
export function matchesFor(text: string): Match[] {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const spelling = words.join(' ');
  const typed = words.flatMap((word, place) => readWord(word, place === words.length - 1));
  const ideas = typed.flatMap((readings) => [...readings.keys()]).filter((idea) => !isWeak(idea));
  const names = [...new Set(ideas.flatMap((idea) => index().namesByIdea.get(idea) ?? []))];
  const beginsWithNo = words.flatMap(ideasOf)[0] === 'no' && words.length > 1;
  return (beginsWithNo ? absencesAmong(names, typed) : names)
    .map((name) => ({ term: name.term, score: name.spelling === spelling ? EXACT_SCORE : scoreOf(name, typed) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((a, b) => b.score - a.score || a.term.implies.length - b.term.implies.length);
}

/** Whether the words were one of the symptom's names, and nothing besides. */
export function isNamed({ score }: Match): boolean {
  return score >= WHOLE_MATCH;
}
