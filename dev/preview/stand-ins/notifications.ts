import { SECOND_MS } from '@halewise/core/time/durations';
import { notificationsStandIn } from '../../stand-ins/notifications';
import { REFUSING_KEY } from '../keys';

export const notifications = notificationsStandIn();
if (sessionStorage.getItem(REFUSING_KEY)) notifications.granted.set('denied');

let checkedAt = new Date();
setInterval(() => {
  const now = new Date();
  notifications.deliver(checkedAt, now);
  checkedAt = now;
}, SECOND_MS);
