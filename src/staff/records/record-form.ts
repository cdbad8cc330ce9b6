import { fileRef } from '@halewise/core/files/file';
import { invoiceDetails, recordDetails } from '@halewise/core/records/record';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { optionalTypedAmount } from '@/src/ui/form/typed-amount';

const words = copy.records.publish;

const withFile = recordDetails.extend({ file: z.object({ ...fileRef.shape, name: z.string() }, words.noPdf) });

export const recordForm = z.discriminatedUnion('type', [
  withFile.extend({ type: z.literal('lab_report') }),
  withFile.extend({
    type: z.literal('invoice'),
    ...invoiceDetails.shape,
    amount: optionalTypedAmount.pipe(invoiceDetails.shape.amount),
  }),
]);
export type FilledRecordForm = z.infer<typeof recordForm>;
