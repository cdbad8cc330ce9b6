import { z } from 'zod';
import { text } from '../contracts/fields';
import { sex } from '../users/user';

/** Where a symptom is listed. `background` holds what is not felt but changes the odds, such as travel or diabetes. */
export const bodyArea = z.enum([
  'general',
  'head',
  'eyes',
  'ears_nose',
  'mouth_throat',
  'chest',
  'belly',
  'urine',
  'limbs',
  'skin',
  'mind',
  'injury',
  'women',
  'men',
  'pregnancy',
  'baby',
  'background',
]);
export type BodyArea = z.infer<typeof bodyArea>;

export const symptomId = z.string().max(60);

export const symptom = z.object({
  id: symptomId,
  name: z.string(),
  area: bodyArea,
  /** The more general symptoms that this is a kind of: a dry cough is a cough. */
  implies: z.array(symptomId),
});
export type Symptom = z.infer<typeof symptom>;

export const MAX_AGE = 120;

/** In years; a fraction for an infant. */
export const age = z
  .number('Enter an age.')
  .min(0, 'An age cannot be below zero.')
  .max(MAX_AGE, `Enter an age up to ${MAX_AGE} years.`);

export const symptomQuery = z.object({
  q: text(300).optional(),
  area: bodyArea.optional(),
  age: z.coerce.number('Enter an age.').pipe(age).optional(),
  sex: sex.optional(),
});
export type SymptomQuery = z.infer<typeof symptomQuery>;

export const severity = z.enum(['mild', 'moderate', 'severe'], { error: 'Choose how bad it is.' });
export type Severity = z.infer<typeof severity>;

/** Something known to be true of the person. Only what they reported themselves has a duration and a severity. */
export interface Finding extends Pick<Symptom, 'id' | 'implies'> {
  durationHours?: number;
  severity?: Severity;
  isCriticalReading?: boolean;
}

/** Every symptom that these findings name or imply. */
export function idsIn(findings: readonly Finding[]): Set<string> {
  return new Set(findings.flatMap(({ id, implies }) => [id, ...implies]));
}

export function severeIdsIn(findings: readonly Finding[]): Set<string> {
  return idsIn(findings.filter((finding) => finding.severity === 'severe'));
}

export function idsLasting(findings: readonly Finding[], hours: number): Set<string> {
  return idsIn(findings.filter(({ durationHours = 0 }) => durationHours >= hours));
}

/** Up to here a symptom counts as new. */
export const RECENT_HOURS = 72;

export function beganWithin(findings: readonly Finding[], hours: number): Finding[] {
  return findings.filter(({ durationHours = Infinity }) => durationHours <= hours);
}
