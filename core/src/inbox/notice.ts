import { z } from 'zod';
import { id, instant } from '../contracts/fields';

export const noticeKind = z.enum([
  'record_published',
  'record_withdrawn',
  'appointment_confirmed',
  'appointment_declined',
  'appointment_cancelled',
  'appointment_lapsed',
]);
export type NoticeKind = z.infer<typeof noticeKind>;

export const inboxNotice = z.object({
  id,
  kind: noticeKind,
  facilityName: z.string(),
  /** The record or the appointment. */
  subjectId: id,
  /** The record's title, or the doctor's name. */
  about: z.string(),
  reason: z.string().nullable(),
  at: instant,
  isRead: z.boolean(),
});
export type InboxNotice = z.infer<typeof inboxNotice>;

export const unreadCount = z.object({ unread: z.number() });
export type UnreadCount = z.infer<typeof unreadCount>;

/** `upTo` is the time of the newest notice shown, so that one arriving meanwhile stays unread. */
export const readMark = z.object({ upTo: instant });
export type ReadMark = z.infer<typeof readMark>;
