import type { DoseEvent } from '@halewise/core/reminders/doses';
import { EVERY_WEEKDAY, type Schedule } from '@halewise/core/reminders/reminder';
import { localDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatDate, formatTime } from '@/src/i18n/format';
import { MONDAY_FIRST, weekdayName } from '@/src/i18n/weekdays';

const words = copy.reminders;

function describeDays({ days, everyDays }: Schedule): string {
  if (everyDays) return words.schedule.interval(everyDays);
  if (days.length === EVERY_WEEKDAY.length) return words.schedule.daily;
  const chosen = MONDAY_FIRST.filter((weekday) => days.includes(weekday));
  return chosen.map((weekday) => weekdayName(weekday)).join(', ');
}

export function describeSchedule(schedule: Schedule): string {
  if (schedule.dailyLimit) return words.schedule.asNeeded(schedule.dailyLimit);
  return words.schedule.at(describeDays(schedule), schedule.times.map(formatClockTime));
}

export function describeCourse({ startDate, endDate }: Schedule): string {
  const first = formatDate(startDate, 'medium');
  return endDate ? words.schedule.between(first, formatDate(endDate, 'medium')) : words.schedule.from(first);
}

/** What the person said about a dose, if anything. */
export function describeMark({ status, actedAt, date }: DoseEvent): string | null {
  if (!actedAt) return null;
  if (status === 'skipped') return words.dose.skipped;
  const takenOn = localDate(new Date(actedAt));
  const time = formatTime(actedAt);
  return takenOn === date ? words.dose.takenAt(time) : words.dose.takenOn(formatDate(takenOn, 'short'), time);
}

export function namesOf(doses: readonly { drugName: string }[]): string[] {
  return doses.map(({ drugName }) => drugName);
}
