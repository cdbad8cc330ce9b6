import { vaccineName } from '@halewise/core/baby/vaccination';
import { isSameVaccine, type CardDose } from '@halewise/core/baby/vaccine-card';
import type { FieldErrors } from '@halewise/core/contracts/error';
import { fieldRule } from '@halewise/core/contracts/field-rule';
import { calendarDate } from '@halewise/core/contracts/fields';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import type { DoseNote } from './dose-records';

const words = copy.baby.vaccines.form;

export const doseState = z.enum(['given', 'planned', 'notNeeded']);

const typedDose = z.object({
  vaccine: vaccineName,
  state: doseState,
  givenOn: calendarDate,
  plannedOn: calendarDate.nullable(),
});
export type TypedDose = z.infer<typeof typedDose>;

/** `dose` is the one being edited, and absent for a vaccine that is being added to the card. */
export function doseForm(card: CardDose[], dose?: CardDose): z.ZodType<DoseNote, TypedDose> {
  function errorsOf({ vaccine, state, plannedOn }: TypedDose): FieldErrors | null {
    if (card.some(({ key }) => key !== dose?.key && isSameVaccine(key, vaccine))) return { vaccine: words.nameTaken };
    if (state !== 'planned') return null;
    if (!plannedOn) return dose?.scheduled ? null : { plannedOn: words.chooseDate };
    return dose && plannedOn < dose.earliestOn ? { plannedOn: words.notBefore(formatDate(dose.earliestOn)) } : null;
  }

  return typedDose.check(fieldRule(errorsOf)).transform(({ vaccine, state, givenOn, plannedOn }) => ({
    vaccine,
    plannedOn,
    givenOn: state === 'given' ? givenOn : null,
    isNotNeeded: state === 'notNeeded',
  }));
}
