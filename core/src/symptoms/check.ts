import { z } from 'zod';
import { specialty } from '../care/specialty';
import { id, requiredText, text } from '../contracts/fields';
import { sex } from '../users/user';
import { age, MAX_AGE, severity, symptom, symptomId } from './symptom';

const MAX_SYMPTOMS = 40;
const MAX_ANSWERS = 100;
const MAX_DURATION_HOURS = MAX_AGE * 366 * 24;

export const NO_SYMPTOM = 'Add at least one symptom.';
export const COULD_NOT_ANALYSE = 'Could not analyse, seek care if worried';

export const reportedSymptom = z.object({
  id: symptomId,
  durationHours: z
    .number('Choose how long it has lasted.')
    .min(0, 'A duration cannot be below zero.')
    .max(MAX_DURATION_HOURS, 'That is longer than a lifetime.'),
  severity,
});
export type ReportedSymptom = z.infer<typeof reportedSymptom>;

export const reply = z.enum(['yes', 'no', 'unsure']);
export type Reply = z.infer<typeof reply>;

const answer = z.object({ id: symptomId, reply });

export const checkInput = z.object({
  /** Sending a check again under the same id replaces it, so a retry leaves no twin in the history. */
  id: id.optional(),
  age,
  sex,
  symptoms: z
    .array(reportedSymptom, NO_SYMPTOM)
    .min(1, NO_SYMPTOM)
    .max(MAX_SYMPTOMS, `Choose at most ${MAX_SYMPTOMS} symptoms.`),
  answers: z.array(answer).max(MAX_ANSWERS, `Give at most ${MAX_ANSWERS} answers.`).default([]),
  /** When left out, a check is for the account's owner if the age and sex are theirs. */
  isForSomeoneElse: z.boolean().optional(),
});
export type CheckInput = z.infer<typeof checkInput>;

export const urgency = z.enum(['self_care', 'see_doctor', 'emergency']);
export type Urgency = z.infer<typeof urgency>;

export const cause = z.object({
  name: requiredText(200, 'Name the cause.'),
  fit: z.enum(['good', 'possible', 'less_likely']).default('possible'),
  /** The names of the symptoms that point to it. */
  matches: z.array(text(200)).default([]),
  isDangerous: z.boolean().default(false),
  advice: text(2000).optional(),
});
export type Cause = z.infer<typeof cause>;

/** What an analyser must answer with. Only the causes' names, the urgency and the advice are required. */
export const analysis = z.object({
  causes: z.array(cause).max(20),
  urgency,
  advice: requiredText(2000, 'Give advice.'),
  /** With `see_doctor`: it should not wait until tomorrow. */
  isSameDay: z.boolean().default(false),
  /** Completes "Get emergency care if". */
  emergencyIf: text(2000).optional(),
  specialty: specialty.default('general_practice'),
});
export type Analysis = z.infer<typeof analysis>;

export const checkResult = analysis.extend({ redFlags: z.array(z.string()) });
export type CheckResult = z.infer<typeof checkResult>;

const named = { name: z.string() };

export const symptomCheck = z.object({
  id,
  age,
  sex,
  isForSomeoneElse: z.boolean(),
  symptoms: z.array(reportedSymptom.extend(named)),
  answers: z.array(answer.extend(named)),
  /** What was taken from the account, such as a pregnancy or a reading. */
  used: z.array(z.object({ ...named, detail: z.string().optional() })),
  result: checkResult,
  createdAt: z.string(),
});
export type SymptomCheck = z.infer<typeof symptomCheck>;

/** Null when no answer would change much. */
export const followUp = z.object({ question: symptom.nullable() });
export type FollowUp = z.infer<typeof followUp>;
