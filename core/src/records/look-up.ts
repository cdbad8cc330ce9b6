import { z } from 'zod';
import { calendarDate, id, instant, text } from '../contracts/fields';
import { parsePatientCode } from '../users/patient-code';

const typedCode = text(40).transform((typed, context) => {
  const code = parsePatientCode(typed);
  if (!code) context.addIssue('That is not a patient ID code. Check each of the eight characters.');
  return code ?? z.NEVER;
});

export const lookUpInput = z.object({ code: typedCode, birthDate: calendarDate });
export type LookUpInput = z.infer<typeof lookUpInput>;

/** All that staff learn of a patient. `lookUpId` lets them publish to that person. */
export const foundPatient = z.object({ lookUpId: id, name: z.string() });
export type FoundPatient = z.infer<typeof foundPatient>;

/** The code of the refusal to publish with a look-up that is too old, or is not the caller's. */
export const LOOK_UP_NEEDED = 'look_up_needed';

export const accessKind = z.enum(['look_up', 'failed_look_up', 'download']);
export type AccessKind = z.infer<typeof accessKind>;

/** One line of "Who looked me up". */
export const recordAccess = z.object({
  id,
  kind: accessKind,
  facilityName: z.string(),
  recordTitle: z.string().nullable(),
  at: instant,
});
export type RecordAccess = z.infer<typeof recordAccess>;
