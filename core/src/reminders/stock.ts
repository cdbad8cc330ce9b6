import { z } from 'zod';
import { id, instant } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { roundTo } from '../numbers/decimal';
import { addDays, localDate, localMoment, localTime } from '../time/calendar';
import type { DoseMark } from './mark';
import { EVERY_WEEKDAY, underReminder, wholeNumber, type Schedule } from './reminder';
import { laterOf, slotAt, slotKey, slotOfKey, slotsFrom } from './slots';

const MOST_IN_STOCK = 10_000;
// A time at which a pharmacy is likely to be open.
const REFILL_NOTICE_TIME = '10:00';

const amount = z.number().max(MOST_IN_STOCK, `Enter ${MOST_IN_STOCK} at most.`);

export const stockCount = z.object({
  amount: amount.min(0, 'Enter 0 or more.'),
  perDose: amount.positive('Enter more than 0.'),
  warnDays: wholeNumber(1, 90),
  countedAt: instant,
});
export type StockCount = z.infer<typeof stockCount>;

const stock = z.object({ ...entryFields, reminderId: id, count: stockCount.nullable() });
export type Stock = z.infer<typeof stock>;

/** One entry a reminder, with the reminder's id as its natural key. */
export const stockLog = defineLog<Stock>({ kind: 'stock', path: '/stocks', entry: stock, parent: underReminder });

export interface StockLevel {
  left: number;
  /** For a medicine taken as needed, at its daily limit. */
  daysLeft: number;
  /** When the count or the mark was entered that brought it down to the warning. Null while there is enough. */
  lowSince: string | null;
}

function dosesADay({ dailyLimit, everyDays, times, days }: Schedule): number {
  if (dailyLimit) return dailyLimit;
  return everyDays ? times.length / everyDays : (times.length * days.length) / EVERY_WEEKDAY.length;
}

/** A course needs no refill when the doses left reach its last day. */
function lastsTheCourse(schedule: Schedule, dosesLeft: number, since: string): boolean {
  if (!schedule.endDate || schedule.dailyLimit) return false;
  const toCome = slotsFrom({ ...schedule, since, coveredTimes: [] }, slotOfKey(since).date);
  for (let needed = 1; !toCome.next().done; needed++) {
    if (needed > dosesLeft) return false;
  }
  return true;
}

/** What is left of one medicine, from its last count and its marks. */
export function stockLevel(count: StockCount, schedule: Schedule, marks: DoseMark[]): StockLevel {
  const taken = marks.filter(({ status, actedAt }) => status === 'taken' && actedAt > count.countedAt);
  const leftAfter = (doses: number): number => Math.max(0, roundTo(count.amount - doses * count.perDose, 3));
  const dosesAfter = (doses: number): number => roundTo(leftAfter(doses) / count.perDose, 3);
  const daysAfter = (doses: number): number => Math.floor(roundTo(dosesAfter(doses) / dosesADay(schedule), 3));

  const enteredAt = [count.countedAt, ...taken.map(({ editedAt }) => editedAt).sort()];
  const lowSince = enteredAt.find((_, doses) => daysAfter(doses) <= count.warnDays);
  const usedUntil = taken.map(slotKey).reduce(laterOf, slotKey(slotAt(new Date(count.countedAt))));
  const needsRefill = lowSince !== undefined && !lastsTheCourse(schedule, dosesAfter(taken.length), usedUntil);
  return { left: leftAfter(taken.length), daysLeft: daysAfter(taken.length), lowSince: needsRefill ? lowSince : null };
}

/** The one refill notice comes on the first morning after stock runs low. */
export function refillNoticeTime(lowSince: string): Date {
  const low = new Date(lowSince);
  return localMoment(addDays(localDate(low), localTime(low) < REFILL_NOTICE_TIME ? 0 : 1), REFILL_NOTICE_TIME);
}
