import { z } from 'zod';
import { id, instant, requiredText } from '../contracts/fields';
import { requestStatus } from './status';

/** A job is stuck when its crew has been silent, or its status has stood still, for this long. */
export const STUCK_AFTER_MINUTES = { silent: 5, unchanged: 60 };

/** It says nothing of the patient or of any place. */
export const stuckJob = z.object({
  id,
  status: requestStatus,
  unitName: z.string().nullable(),
  crewPhone: z.string().nullable(),
  updatedAt: instant,
  lastHeardAt: instant,
});
export type StuckJob = z.infer<typeof stuckJob>;

export const closingInput = z.object({ reason: requiredText(500, 'Give a reason.') });
