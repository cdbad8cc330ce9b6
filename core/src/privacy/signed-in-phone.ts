import { z } from 'zod';
import { id, instant } from '../contracts/fields';

export const signedInPhone = z.object({
  id,
  phoneName: z.string().nullable(),
  createdAt: instant,
  /** Right to within an hour. */
  lastUsedAt: instant,
  /** The phone that asked. */
  isCurrent: z.boolean(),
});
export type SignedInPhone = z.infer<typeof signedInPhone>;
