import { sharePlaces, type Candidate } from '@halewise/core/notices/places';
import type { ScheduledNotice } from '@/src/device/notifications';
import { copy } from '@/src/i18n/copy';

export interface WantedNotice extends ScheduledNotice, Candidate {
  /** The words for a lock screen that must give away no medicine, pregnancy or condition. */
  discreet: { title: string; body: string };
}

function coverEndsNotice(at: string): ScheduledNotice {
  return { id: 'cover-ends', ...copy.notifications.coverEnds, url: '/', trigger: { type: 'once', at } };
}

/** What should be pending on the phone. Where not all of it fits, a notice says so as the cover runs out. */
export function planNotices(wanted: WantedNotice[], now: Date, isDiscreet: boolean): ScheduledNotice[] {
  const { kept, coverEndsAt } = sharePlaces(wanted, now);
  const worded = kept.map(({ priority, discreet, ...notice }) => (isDiscreet ? { ...notice, ...discreet } : notice));
  return [...worded, ...coverEndsAt.map(coverEndsNotice)];
}
