import type { DispatchBoard } from '@halewise/core/ambulance/dispatch';
import type { Device } from '@/src/device/device';
import type { Notice } from '@/src/device/notifications';
import { copy } from '@/src/i18n/copy';
import { formatDistance } from '@/src/map/distance';
import { describeCallOff } from '../call-off';

// A notice shows on a locked phone, so it never quotes the patient's note.
function noticesOn({ offers, calledOff }: DispatchBoard): Notice[] {
  const url = '/crew';
  const requests = offers.map(({ id, metres }) => ({
    id,
    url,
    title: copy.crew.offer.notice,
    body: copy.ambulance.away(formatDistance(metres)),
  }));
  if (!calledOff) return requests;

  const { title, message } = describeCallOff(calledOff);
  return [{ id: calledOff.id, url, title, body: message }, ...requests];
}

/** Rings and buzzes for each request or cancellation that was not on the board before. */
export async function announceNews(device: Device, board: DispatchBoard, before?: DispatchBoard): Promise<void> {
  const announced = new Set(before && noticesOn(before).map(({ id }) => id));
  const news = noticesOn(board).filter(({ id }) => !announced.has(id));
  if (news.length === 0) return;

  device.vibrate('alarm');
  if ((await device.notifications.permission()) !== 'granted') return;
  for (const notice of news) await device.notifications.showNow(notice);
}
