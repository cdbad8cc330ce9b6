import { reminderLog, versionLog, type Reminder, type Schedule } from '@halewise/core/reminders/reminder';
import { nextVersion } from '@halewise/core/reminders/revise';
import { localDate } from '@halewise/core/time/calendar';
import type { Services } from '@/src/store/services';
import { selectDoseLogs } from './dose-logs';

/** Changes a reminder from now on. The new version is kept too, in case another phone's edit replaces it unseen. */
export async function reviseReminder(
  { logs, store, device }: Services,
  current: Reminder,
  schedule: Schedule,
): Promise<void> {
  const now = device.now();
  const { marks } = selectDoseLogs(store.getState(), localDate(now));
  const next = nextVersion(current, schedule, marks, now);
  const kept = (next.since === current.since ? [next] : [current, next]).map((version) => ({
    ...version,
    id: logs.idFor(versionLog, `${current.id}/${version.since}`),
    reminderId: current.id,
  }));
  await Promise.all([logs.saveMany(versionLog, kept), logs.save(reminderLog, { ...next, id: current.id })]);
}
