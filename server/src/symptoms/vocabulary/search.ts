import { suits } from '@halewise/core/symptoms/audience';
import { hasEmergency, redFlagsIn } from '@halewise/core/symptoms/red-flags';
import type { SymptomQuery } from '@halewise/core/symptoms/symptom';
import { isNamed, matchesFor, type Match } from './matches';
import { withMeasurementsInWords } from './measurements';
import { vocabulary, type Term } from './vocabulary';

const MAX_RESULTS = 12;
const ADULT_AGE = 30;
/** The end of "fever but no cough", or the start of "non-bloody diarrhoea". */
const RULED_OUT = / (without|but no|with no|and no) .*|\bnon[- ]?(bloody|bilious|itchy|pruritic|tender|radiating)/gi;

/** Of several complaints typed together, as in "tired and short of breath", the red flags. */
function redFlagsListedIn(text: string, { age = ADULT_AGE }: SymptomQuery): Match[] {
  const complaints = text.split(/,| and | with /i);
  if (complaints.length === 1) return [];
  return complaints
    .flatMap((complaint) => matchesFor(complaint).slice(0, 1))
    .filter((match) => isNamed(match) && hasEmergency(redFlagsIn([match.term], age)));
}

function search(text: string, person: SymptomQuery): Match[] {
  const wanted = withMeasurementsInWords(text.replace(RULED_OUT, ''));
  const matches = matchesFor(wanted);
  return matches.some(isNamed) ? matches : [...redFlagsListedIn(wanted, person), ...matches];
}

/** A body need not match the sex on record, so a symptom that is named outright is found whoever it is for. */
function suitedAmong(matches: Match[], person: SymptomQuery): Term[] {
  const suited = matches.filter(({ term }) => suits(term, person));
  const offered = suited.some(isNamed) ? suited : [...matches.filter(isNamed), ...suited];
  return [...new Set(offered.map(({ term }) => term))];
}

/** The best matches for some words, or without any, every symptom of an area. */
export function findSymptoms({ q, area, ...person }: SymptomQuery): Term[] {
  const isInArea = (term: Term): boolean => !area || term.area === area;
  if (!q) return [...vocabulary().values()].filter((term) => isInArea(term) && suits(term, person));
  return suitedAmong(search(q, person), person).filter(isInArea).slice(0, MAX_RESULTS);
}
