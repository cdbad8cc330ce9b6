import { z } from 'zod';
import type { FieldErrors } from '../contracts/error';
import { fieldRule } from '../contracts/field-rule';
import { id, text } from '../contracts/fields';

const CHOOSE_A_REASON = 'Choose what is wrong with it.';

export const reportedKind = z.enum(['review', 'toilet', 'toilet_comment']);
export type ReportedKind = z.infer<typeof reportedKind>;

export const reportReason = z.enum(
  ['abusive', 'spam', 'personal', 'untrue', 'gone', 'wrong', 'duplicate', 'other'],
  CHOOSE_A_REASON,
);
export type ReportReason = z.infer<typeof reportReason>;

const AGAINST_WORDS: ReportReason[] = ['abusive', 'spam', 'personal', 'untrue', 'other'];

export const REASONS_FOR: Record<ReportedKind, ReportReason[]> = {
  review: AGAINST_WORDS,
  toilet_comment: AGAINST_WORDS,
  toilet: ['gone', 'wrong', 'duplicate', 'abusive', 'spam', 'other'],
};

const reportTarget = z.object({ kind: reportedKind, itemId: id });
export type ReportTarget = z.infer<typeof reportTarget>;

export const reportInput = reportTarget.extend({ reason: reportReason, note: text(300).default('') }).check(
  fieldRule(({ kind, reason, note }): FieldErrors | null => {
    if (!REASONS_FOR[kind].includes(reason)) return { reason: CHOOSE_A_REASON };
    return reason === 'other' && note === '' ? { note: 'Say what is wrong with it.' } : null;
  }),
);
export type ReportInput = z.infer<typeof reportInput>;
