import { localDate, localMoment } from '@halewise/core/time/calendar';
import { SECOND_MS } from '@halewise/core/time/durations';
import type { Trigger } from '@/src/device/notifications';
import { notificationsStandIn } from '../../stand-ins/notifications';

export const notifications = notificationsStandIn();

function firesBetween(trigger: Trigger, from: Date, to: Date): boolean {
  if (trigger.type === 'once') return new Date(trigger.at) <= to;
  const at = localMoment(localDate(to), trigger.time);
  return at > from && at <= to && (trigger.type === 'daily' || trigger.weekday === at.getDay());
}

let checkedAt = new Date();
setInterval(() => {
  const now = new Date();
  const { pending, shown } = notifications;
  const due = pending.get().filter(({ trigger }) => firesBetween(trigger, checkedAt, now));
  checkedAt = now;
  if (due.length === 0) return;
  pending.set(pending.get().filter((notice) => notice.trigger.type !== 'once' || !due.includes(notice)));
  shown.set([...shown.get(), ...due]);
}, SECOND_MS);
