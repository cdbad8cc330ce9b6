import { z } from 'zod';
import { email, text } from '../contracts/fields';
import { user } from './user';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits.');

export const codeRequest = z.object({ email });
export type CodeRequest = z.infer<typeof codeRequest>;

export const codeAnswer = z.object({ email, code: signInCode, phoneName: text(100).optional() });
export type CodeAnswer = z.infer<typeof codeAnswer>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

/** The code of a 401 that tells a phone to wipe itself. Every other 401 only asks it to sign in again. */
export const SIGNED_OUT_CODE = 'signed_out';
