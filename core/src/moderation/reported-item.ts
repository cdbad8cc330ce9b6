import { z } from 'zod';
import { id, instant, text } from '../contracts/fields';
import { pageQuery } from '../contracts/page';
import { stars } from '../ratings/rating';
import { toilet } from '../toilets/toilet';
import type { ModeratorAction } from './moderator-action';
import { reportedKind, reportReason } from './report';

export const reportedStatus = z.enum(['waiting', 'hidden', 'kept']);
export type ReportedStatus = z.infer<typeof reportedStatus>;

/** It names neither the author nor those who reported it: who saw which doctor is health data. */
export const reportedItem = z.object({
  id,
  kind: reportedKind,
  status: reportedStatus,
  /** When it was last reported or ruled on. */
  at: instant,
  /** The name of the doctor, the facility or the toilet. */
  about: z.string(),
  rating: z.object({ stars, text: z.string() }).optional(),
  toilet: toilet.optional(),
  /** The commonest first, each with its latest notes. */
  reasons: z.array(z.object({ reason: reportReason, count: z.int(), notes: z.array(z.string()) })),
});
export type ReportedItem = z.infer<typeof reportedItem>;

export const reportedItemsQuery = pageQuery.extend({ status: reportedStatus.default('waiting') });
export type ReportedItemsQuery = z.infer<typeof reportedItemsQuery>;

export const ruling = z.enum(['hide', 'dismiss', 'restore']);
export type Ruling = z.infer<typeof ruling>;

export const rulingInput = z.object({ ruling, reason: text(300).optional() });
export type RulingInput = z.infer<typeof rulingInput>;

export const RULINGS: Record<Ruling, { from: ReportedStatus[]; to: ReportedStatus; loggedAs: ModeratorAction }> = {
  hide: { from: ['waiting', 'kept'], to: 'hidden', loggedAs: 'hid' },
  dismiss: { from: ['waiting'], to: 'kept', loggedAs: 'dismissed' },
  restore: { from: ['hidden'], to: 'kept', loggedAs: 'restored' },
};

export function rulingsFrom(status: ReportedStatus): Ruling[] {
  return ruling.options.filter((one) => RULINGS[one].from.includes(status));
}
