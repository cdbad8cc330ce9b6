import { z } from 'zod';
import { id, instant } from '../contracts/fields';
import { moderatorAction } from './moderator-action';

export const logLine = z.object({
  id,
  /** Null once their account has been deleted. */
  moderatorName: z.string().nullable(),
  action: moderatorAction,
  subject: z.string(),
  reason: z.string().nullable(),
  at: instant,
});
export type LogLine = z.infer<typeof logLine>;
