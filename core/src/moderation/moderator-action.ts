import { z } from 'zod';

export const moderatorAction = z.enum([
  'approved',
  'rejected',
  'suspended',
  'reinstated',
  'hid',
  'dismissed',
  'restored',
  'saved_interaction',
  'removed_interaction',
  'corrected_drug',
  'closed_job',
]);
export type ModeratorAction = z.infer<typeof moderatorAction>;
