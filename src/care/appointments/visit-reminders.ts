import { CANCEL_NOTICE_HOURS } from '@halewise/core/care/appointment-rules';
import { localDate } from '@halewise/core/time/calendar';
import { subHours } from 'date-fns/subHours';
import { copy } from '@/src/i18n/copy';
import type { WantedNotice } from '@/src/notifications/plan';
import { formatSoon } from '../visit-time';
import type { KnownVisit } from './known-visits';

const words = copy.care.reminder;
// A day ahead, and again while there is still an hour in which to cancel.
const HOURS_BEFORE = [24, CANCEL_NOTICE_HOURS + 1];

/** A request is reminded of too: with no push service, the phone may not have heard that it was confirmed. */
export function remindersOf(visit: KnownVisit): WantedNotice[] {
  const describe = visit.status === 'confirmed' ? words.confirmed : words.requested;
  return HOURS_BEFORE.map((hours) => {
    const at = subHours(visit.start, hours);
    return {
      id: `appointment/${visit.id}/${hours}`,
      title: words.title(formatSoon(visit, localDate(at))),
      body: describe(visit.doctorName, visit.facility.name),
      url: `/appointments/${visit.id}`,
      trigger: { type: 'once', at: at.toISOString() },
      priority: 'reminder',
      discreet: words.discreet,
    };
  });
}
