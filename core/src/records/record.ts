import { z } from 'zod';
import { calendarDate, id, instant, requiredText, text } from '../contracts/fields';
import { pageQuery } from '../contracts/page';

export const recordType = z.enum(['lab_report', 'invoice']);
export type RecordType = z.infer<typeof recordType>;

export const hospitalRecord = z.object({
  id,
  /** Null once the patient has deleted their account. */
  patientId: id.nullable(),
  patientName: z.string().nullable(),
  facilityId: id,
  facilityName: z.string(),
  type: recordType,
  title: z.string(),
  issuedAt: calendarDate,
  /** Null once withdrawn. */
  fileKey: id.nullable(),
  amount: z.number().nullable(),
  currency: z.string().nullable(),
  paid: z.boolean().nullable(),
  /** The patient has not opened it yet. */
  isNew: z.boolean(),
  withdrawnAt: instant.nullable(),
  /** Who withdrew it and why are for the facility alone: a reason may name another patient. */
  withdrawnByName: z.string().nullable(),
  withdrawalReason: z.string().nullable(),
});
export type HospitalRecord = z.infer<typeof hospitalRecord>;

export const recordsQuery = pageQuery.extend({
  type: recordType.optional(),
  facilityId: id.optional(),
  q: text(100).optional(),
});
export type RecordsQuery = z.infer<typeof recordsQuery>;

export const recordDetails = z.object({ title: requiredText(120, 'Give it a title.'), issuedAt: calendarDate });

export const invoiceDetails = z.object({
  amount: z
    .number('Enter the amount.')
    .min(0, 'An amount cannot be negative.')
    .lt(1e12, 'That amount is too large.')
    .refine((amount) => Number(amount.toFixed(2)) === amount, 'Use two decimals at most.'),
  currency: text(20)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as USD.'),
  paid: z.boolean().default(false),
});

const published = recordDetails.extend({ lookUpId: id, fileKey: id });

export const recordInput = z.discriminatedUnion('type', [
  published.extend({ type: z.literal('lab_report') }),
  published.extend({ type: z.literal('invoice'), ...invoiceDetails.shape }),
]);
export type RecordInput = z.infer<typeof recordInput>;

export const paymentInput = z.object({ paid: z.boolean() });

export const withdrawalInput = z.object({ reason: requiredText(500, 'Give a reason.') });
