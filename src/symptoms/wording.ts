import type { ReportedSymptom, SymptomCheck, Urgency } from '@halewise/core/symptoms/check';
import { capitalised } from '@halewise/core/text/capitalised';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import type { Tone } from '@/src/ui/tokens';
import { inHandiestUnit } from './age';

export const URGENCY_TONES: Record<Urgency, Tone> = { self_care: 'accent', see_doctor: 'caution', emergency: 'danger' };

export function describeCourse({ durationHours, severity }: Omit<ReportedSymptom, 'id'>): string {
  const { durations, severities } = copy.symptoms;
  const duration = durations.find(({ value }) => value >= durationHours) ?? durations.at(-1);
  return joinDetails(severities[severity], duration?.label);
}

/** "sore throat, fever, COPD": names as they stand inside a sentence. */
export function inSentence(names: string[]): string {
  return names.map((name) => name.replace(/^[A-Z](?![A-Z])/, (first) => first.toLowerCase())).join(', ');
}

/** "Sore throat, fever". */
export function listNames(items: { name: string }[]): string {
  return capitalised(inSentence(items.map(({ name }) => name)));
}

export type Person = Pick<SymptomCheck, 'isForSomeoneElse' | 'age' | 'sex'>;

/** "Male · 9 months old". */
export function describePerson({ age, sex }: Person): string {
  const { amount, unit } = inHandiestUnit(age);
  return joinDetails(copy.symptoms.who.sexes[sex], copy.symptoms.who.aged(amount, unit));
}

/** A crew sees the account's name, so the note must say when the patient is another person. */
export function ambulanceNote(person: Person, symptoms: { name: string }[]): string {
  const names = listNames(symptoms);
  return person.isForSomeoneElse
    ? joinDetails(copy.symptoms.result.notTheCaller, describePerson(person), names)
    : names;
}
