import type { DoseMark } from './mark';
import type { Reminder, Schedule, ScheduleVersion } from './reminder';
import { laterOf, slotAt, slotKey, slotOfKey } from './slots';

export function firstVersion(schedule: Schedule, now: Date): ScheduleVersion {
  return { ...schedule, since: slotKey(slotAt(now)) };
}

/**
 * The version that an edit makes. It applies from now on, and doses already taken today count towards it:
 * moving a daily tablet from 08:00 to 20:00 after taking it does not ask for a second one tonight.
 */
export function nextVersion(
  current: Reminder,
  schedule: Schedule,
  marks: readonly DoseMark[],
  now: Date,
): ScheduleVersion {
  // After a flight west the wall clock can be behind the last edit.
  const since = laterOf(slotKey(slotAt(now)), current.since);
  const { date } = slotOfKey(since);
  const takenTimes = marks
    .filter((mark) => mark.reminderId === current.id && mark.date === date && mark.status === 'taken')
    .map(({ time }) => time);
  const stillToTake = schedule.times.filter((time) => slotKey({ date, time }) > since && !takenTimes.includes(time));
  const tooMany = takenTimes.length + stillToTake.length - schedule.times.length;
  return { ...schedule, since, coveredTimes: stillToTake.slice(0, Math.max(0, tooMany)) };
}
