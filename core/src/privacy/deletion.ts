import { z } from 'zod';
import { signInCode } from '../users/sign-in';

export const deletionInput = z.object({ code: signInCode });
export type DeletionInput = z.infer<typeof deletionInput>;
