import { randomUUID } from 'node:crypto';
import { localMoment } from '@halewise/core/time/calendar';
import { act, fireEvent, screen } from '@testing-library/react-native';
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

export const TODAY = '2027-01-14';
const LMP_AT_WEEK = { 11: '2026-10-29', 32: '2026-06-04', 39: '2026-04-16' };

/** The app of a woman who is in this week of her pregnancy on `TODAY`. */
export async function givenWeek(week, { path = '/pregnancy', visit, ...details } = {}) {
  const family = await familyOn(TODAY);
  const pregnancy = await family.add('/pregnancies', { lmpDate: LMP_AT_WEEK[week], ...details });
  if (visit) await family.add('/antenatal-visits', { pregnancyId: pregnancy.id, date: '2027-01-06', ...visit });
  return { ...family, ...(await family.open(path)), pregnancy };
}

export const pressLast = (role, name) =>
  act(async () => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));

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
