import { z } from 'zod';
import { calendarDate, id, requiredText } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { futureDateErrors } from '../time/anywhere';
import { underBaby } from './baby';

const MAX_VACCINE_NAME_LENGTH = 80;

/** The key of a dose on WHO's schedule, such as `dtp-2`, or the name of any other vaccine. */
export const vaccineName = requiredText(MAX_VACCINE_NAME_LENGTH, 'Name the vaccine.');

export const vaccination = z.object({
  ...entryFields,
  babyId: id,
  vaccine: vaccineName,
  givenOn: calendarDate.nullish(),
  /** The clinic's own date, which replaces the schedule's. */
  plannedOn: calendarDate.nullish(),
  isNotNeeded: z.boolean().optional(),
});
export type Vaccination = z.infer<typeof vaccination>;

/** A dose on the schedule has the natural key `babyId/dose`. */
export const vaccinationLog = defineLog<Vaccination>({
  kind: 'vaccination',
  path: '/vaccinations',
  entry: vaccination,
  parent: underBaby,
  errorsAt: ({ givenOn }, madeAt) => futureDateErrors({ givenOn }, madeAt),
});
