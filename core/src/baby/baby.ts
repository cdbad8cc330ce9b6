import { z } from 'zod';
import type { FieldErrors } from '../contracts/error';
import { fieldRule } from '../contracts/field-rule';
import { calendarDate, clockTime, id, text } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { MAX_DAYS_BORN_LATE } from '../pregnancy/pregnancy';
import { futureDateErrors } from '../time/anywhere';
import { daysBetween, type CalendarDate } from '../time/calendar';
import { sex } from '../users/user';

const MAX_NAME_LENGTH = 60;
const MAX_DAYS_BORN_EARLY = 20 * 7;

const BIRTH_WEIGHT_RANGE = 'A birth weight must be between 0.2 and 7.5 kg (7 oz and 16 lb 8 oz).';
export const birthWeightKg = z.number().min(0.2, BIRTH_WEIGHT_RANGE).max(7.5, BIRTH_WEIGHT_RANGE);

export function birthTimingErrors(dates: { birthDate: CalendarDate; dueDate?: CalendarDate }): FieldErrors | null {
  const daysLate = daysBetween(dates.dueDate ?? dates.birthDate, dates.birthDate);
  return daysLate < -MAX_DAYS_BORN_EARLY || daysLate > MAX_DAYS_BORN_LATE
    ? { birthDate: 'The birth must be from 20 weeks before the due date to 6 weeks after it. Check both dates.' }
    : null;
}

export const baby = z
  .object({
    ...entryFields,
    /** Absent for a baby added without a tracked pregnancy. A baby outlives the deletion of its pregnancy. */
    pregnancyId: id.nullish(),
    name: text(MAX_NAME_LENGTH).optional(),
    birthDate: calendarDate,
    birthTime: clockTime.optional(),
    sex,
    birthWeightKg: birthWeightKg.optional(),
    /** Gives a preterm baby's corrected age. */
    dueDate: calendarDate.optional(),
    /** False for a father or an adoptive parent, whom the maternal limits do not concern. */
    ownerGaveBirth: z.boolean(),
    /** Keeps the record, without a card on Home or any reminder. */
    isQuiet: z.boolean().optional(),
  })
  .check(fieldRule(birthTimingErrors));
export type Baby = z.infer<typeof baby>;

export const babyLog = defineLog({
  kind: 'baby',
  path: '/babies',
  entry: baby,
  dateOf: ({ birthDate, birthTime = '00:00' }) => `${birthDate}T${birthTime}`,
  errorsAt: ({ birthDate }, madeAt) => futureDateErrors({ birthDate }, madeAt),
});

/** For the logs whose entries belong to one baby. */
export const underBaby = { log: babyLog, idOf: ({ babyId }: { babyId: string }): string => babyId };
