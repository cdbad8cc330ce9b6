import { parseAmount } from '@halewise/core/records/amount';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';

/** A field's text as an amount of money. An empty field is undefined. */
export const optionalTypedAmount = z.string().transform((typed, context) => {
  if (typed.trim() === '') return undefined;
  const amount = parseAmount(typed);
  if (typeof amount === 'number') return amount;
  context.addIssue(copy.staff.amountErrors[amount]);
  return z.NEVER;
});
