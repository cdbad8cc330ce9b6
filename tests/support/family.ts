import { randomUUID } from 'node:crypto';
import { localMoment } from '@halewise/core/time/calendar';
import { newPatient } from './accounts';
import { newDevice, openApp, pick, tap } from './phone';

/** A new patient whose entries and phones all stand at noon on one date. */
export async function familyOn(date) {
  const account = await newPatient();
  const editedAt = localMoment(date, '11:00').toISOString();
  return {
    add: async (path, entry) => (await account.api.post(path, { id: randomUUID(), editedAt, ...entry })).data,
    stored: async (path) => (await account.api.get(path)).data.items,
    open(path) {
      const device = newDevice();
      device.setTime(localMoment(date));
      return openApp({ account, device, path });
    },
  };
}

export async function choose(field, value) {
  await tap(new RegExp(`^${field}:`));
  await pick(value);
}

/** The title and the time of each pending notification whose title matches. */
export function pendingNotices(device, title) {
  return device.notifications.pending
    .get()
    .filter((notice) => title.test(notice.title))
    .map((notice) => [notice.title, new Date(notice.trigger.at)])
    .sort((a, b) => a[1] - b[1]);
}
