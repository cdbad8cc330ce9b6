import { HOUR_MS } from '@halewise/core/time/durations';
import { NIL, v5 as nameBasedUuid } from 'uuid';
import type { Notifications, ScheduledNotice } from '@/src/device/notifications';

const TIME_MARK = '@';
const LONGEST_DELAY_MS = HOUR_MS;

/**
 * A notice is pending under a hash of all that it says, so one whose words or time change is replaced.
 * The zone counts too, because Android fixes the moment of a repeating notice's next ring when it is set.
 */
function pendingId(notice: ScheduledNotice, now: Date): string {
  const hash = nameBasedUuid(JSON.stringify([notice, now.getTimezoneOffset()]), NIL);
  return notice.trigger.type === 'once' ? hash + TIME_MARK + notice.trigger.at : hash;
}

function isOnItsWay(id: string, now: Date): boolean {
  const lateMs = now.getTime() - Date.parse(id.split(TIME_MARK)[1] ?? '');
  return lateMs >= 0 && lateMs <= LONGEST_DELAY_MS;
}

interface Occasion {
  now: Date;
  /** Sets every notice again, and not only those that the phone does not list. */
  isRenewal: boolean;
}

/** Makes the phone's pending notices those of the plan. A refused call holds up no other; the answer is then false. */
export async function makePhoneMatch(
  phone: Notifications,
  plan: ScheduledNotice[],
  { now, isRenewal }: Occasion,
): Promise<boolean> {
  const wanted = plan.map((notice) => ({ ...notice, id: pendingId(notice, now) }));
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const pendingIds = await phone.pendingIds();

  // Without exact alarms Android delivers late, and a run in the background must not withdraw what is on its way.
  const unwanted = pendingIds.filter((id) => !wantedIds.has(id) && (isRenewal || !isOnItsWay(id, now)));
  const cancelled = await Promise.allSettled(unwanted.map((id) => phone.cancel(id)));

  const isAllowed = (await phone.permission()) === 'granted';
  const lacking = isAllowed ? wanted.filter(({ id }) => isRenewal || !pendingIds.includes(id)) : [];
  const scheduled = await Promise.allSettled(lacking.map((notice) => phone.schedule(notice)));

  return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
}
