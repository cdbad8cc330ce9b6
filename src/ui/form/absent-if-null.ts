import type { z } from 'zod';

/** An optional choice, date or time is null in a form, and absent in an entry. */
export function absentIfNull<Value>(field: z.ZodType<Value, Value>): z.ZodType<Value | undefined, Value | null> {
  return field.nullable().transform((value) => value ?? undefined);
}
