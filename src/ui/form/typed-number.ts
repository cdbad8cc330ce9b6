import { parseDecimal } from '@halewise/core/numbers/decimal';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';

/** A field's text as a number, with a decimal point or comma. An empty field is undefined. */
export const optionalTypedNumber = z.string().transform((typed, context) => {
  if (typed.trim() === '') return undefined;
  const value = parseDecimal(typed);
  if (value === null) context.addIssue(copy.common.notANumber);
  return value ?? z.NEVER;
});

/** Pipe it into the contract's own field, so that the limits are declared once. */
export const typedNumber = optionalTypedNumber.pipe(z.number(copy.common.enterANumber));
