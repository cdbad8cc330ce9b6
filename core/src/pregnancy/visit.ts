import { z } from 'zod';
import { fieldRule } from '../contracts/field-rule';
import { calendarDate, id, instant, requiredText } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { futureDateErrors } from '../time/anywhere';
import { checkUp, measuredErrors } from './check-up';
import { motherWeightKg, underPregnancy } from './pregnancy';

const MAX_QUESTION_LENGTH = 300;

export const urineProtein = z.enum(['none', 'trace', '1+', '2+', '3+']);
export type UrineProtein = z.infer<typeof urineProtein>;

const HAEMOGLOBIN_RANGE = 'Haemoglobin must be between 2 and 22 g/dL. A result of 115 g/L is 11.5 g/dL.';

const antenatalVisit = checkUp
  .extend({
    pregnancyId: id,
    weightKg: motherWeightKg.nullish(),
    /** In g/dL. */
    haemoglobin: z.number().min(2, HAEMOGLOBIN_RANGE).max(22, HAEMOGLOBIN_RANGE).optional(),
    urineProtein: urineProtein.optional(),
    nextVisit: calendarDate.nullish(),
  })
  .check(
    fieldRule(measuredErrors),
    fieldRule(({ date, nextVisit }) =>
      nextVisit && nextVisit <= date ? { nextVisit: 'The next visit must be after this one.' } : null,
    ),
  );
export type AntenatalVisit = z.infer<typeof antenatalVisit>;

export const visitLog = defineLog<AntenatalVisit>({
  kind: 'antenatalVisit',
  path: '/antenatal-visits',
  entry: antenatalVisit,
  dateOf: ({ date }) => date,
  parent: underPregnancy,
  errorsAt: ({ date }, madeAt) => futureDateErrors({ date }, madeAt),
});

export const visitQuestion = z.object({
  ...entryFields,
  pregnancyId: id,
  text: requiredText(MAX_QUESTION_LENGTH, 'Write your question.'),
  addedAt: instant,
  isAsked: z.boolean(),
});
export type VisitQuestion = z.infer<typeof visitQuestion>;

export const questionLog = defineLog<VisitQuestion>({
  kind: 'visitQuestion',
  path: '/visit-questions',
  entry: visitQuestion,
  dateOf: ({ addedAt }) => addedAt,
  parent: underPregnancy,
});
