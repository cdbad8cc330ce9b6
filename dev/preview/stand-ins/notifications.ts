import { SECOND_MS } from '@halewise/core/time/durations';
import { notificationsStandIn } from '../../stand-ins/notifications';

export const notifications = notificationsStandIn();

let checkedAt = new Date();
setInterval(() => {
  const now = new Date();
  notifications.deliver(checkedAt, now);
  checkedAt = now;
}, SECOND_MS);
