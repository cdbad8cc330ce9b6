import { z } from 'zod';

/** What is wrong with each named field, in words for the person who typed it. */
export type FieldErrors = Record<string, string>;

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
