import { fileRef } from '@halewise/core/files/file';
import { parseAmount } from '@halewise/core/records/amount';
import { invoiceDetails, recordDetails } from '@halewise/core/records/record';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';

const words = copy.records.publish;

const typedAmount = z.string().transform((typed, context) => {
  const amount = parseAmount(typed);
  if (typeof amount === 'number') return amount;
  context.addIssue(words.amountErrors[amount]);
  return z.NEVER;
});

const withFile = recordDetails.extend({ file: z.object({ ...fileRef.shape, name: z.string() }, words.noPdf) });

export const recordForm = z.discriminatedUnion('type', [
  withFile.extend({ type: z.literal('lab_report') }),
  withFile.extend({
    type: z.literal('invoice'),
    ...invoiceDetails.shape,
    amount: typedAmount.pipe(invoiceDetails.shape.amount),
  }),
]);
export type FilledRecordForm = z.infer<typeof recordForm>;
