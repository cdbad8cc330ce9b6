import { MAX_PENDING, type RepeatingTrigger } from '../notices/places';
import { addDays, localDate } from '../time/calendar';
import { doseKey, inDoseOrder, markedKeys, missedAt, roundsOf, scheduledDoses } from './doses';
import type { Dose, DoseLogs, Round } from './doses';
import { EVERY_WEEKDAY, type Reminder } from './reminder';
import { doseInstant, slotAt, slotKey, slotsFrom, weekdayOf, type Slot } from './slots';

// Doses beyond these get single alarms, so that places remain for everything else.
const MAX_REPEATING = 40;
// One more than can fit, so that the planner sees where the cover runs out.
const ENOUGH = MAX_PENDING + 1;

export interface RepeatingAlarm {
  trigger: RepeatingTrigger;
  /** The medicines that are due every time it rings. */
  drugNames: string[];
  hasMoreOnSomeDays: boolean;
}

export interface DoseAlarms {
  repeating: RepeatingAlarm[];
  /** Rounds to come that no repeating alarm rings for. */
  single: Round[];
  /** The nearest rounds that will be missed unless they are marked. */
  unmarked: Round[];
}

interface Habit {
  drugName: string;
  time: string;
  weekdays: number[];
}

export function ringsAt(trigger: RepeatingTrigger, { date, time }: Slot): boolean {
  return trigger.time === time && (trigger.type === 'daily' || trigger.weekday === weekdayOf(date));
}

/** A repeating trigger cannot end, skip a week or start later, so only some schedules can have one. */
function habitsOf(reminder: Reminder, now: Date): Habit[] {
  const { drugName, active, times, days, everyDays, startDate, endDate } = reminder;
  if (!active || endDate || (everyDays && everyDays !== EVERY_WEEKDAY.length)) return [];
  const weekdays = everyDays ? [weekdayOf(startDate)] : days;
  const today = localDate(now);
  const fromNow = { ...reminder, days: weekdays, everyDays: null, startDate: today, since: slotKey(slotAt(now)) };

  return times.flatMap((time) => {
    const [firstRing] = slotsFrom({ ...fromNow, times: [time], coveredTimes: [] }, today);
    return firstRing && firstRing.date >= startDate ? { drugName, time, weekdays } : [];
  });
}

function triggersFor(habits: Habit[]): RepeatingTrigger[] {
  const times = [...new Set(habits.map(({ time }) => time))].sort();
  return times.flatMap((time): RepeatingTrigger[] => {
    const weekdays = new Set(habits.filter((habit) => habit.time === time).flatMap((habit) => habit.weekdays));
    if (weekdays.size === EVERY_WEEKDAY.length) return [{ type: 'daily', time }];
    return [...weekdays].map((weekday) => ({ type: 'weekly', weekday, time }));
  });
}

function isDueAtEveryRing({ time, weekdays }: Habit, trigger: RepeatingTrigger): boolean {
  const ringDays = trigger.type === 'daily' ? EVERY_WEEKDAY : [trigger.weekday];
  return time === trigger.time && ringDays.every((weekday) => weekdays.includes(weekday));
}

/** Each medicine's nearest doses that are neither marked nor missed yet. */
export function unmarkedDoses({ reminders, versions, marks }: DoseLogs, now: Date): Dose[] {
  const marked = markedKeys(marks);
  return reminders.flatMap((reminder) => {
    const doses: Dose[] = [];
    for (const dose of scheduledDoses(reminder, versions, addDays(localDate(now), -1))) {
      if (missedAt(dose) > now && !marked.has(doseKey(dose))) doses.push(dose);
      if (doses.length === ENOUGH) break;
    }
    return doses;
  });
}

/** When the phone should ring for doses: once for all that are due together. It needs the marks from yesterday on. */
export function doseAlarms(logs: DoseLogs, now: Date): DoseAlarms {
  const habits = logs.reminders.flatMap((reminder) => habitsOf(reminder, now));
  const triggers = triggersFor(habits).slice(0, MAX_REPEATING);
  const unmarked = roundsOf(inDoseOrder(unmarkedDoses(logs, now)));

  const repeating = triggers.map((trigger) => {
    const drugNames = habits.filter((habit) => isDueAtEveryRing(habit, trigger)).map(({ drugName }) => drugName);
    const hasMoreOnSomeDays = unmarked.some(
      (round) => ringsAt(trigger, round) && round.doses.length > drugNames.length,
    );
    return { trigger, drugNames: drugNames.sort(), hasMoreOnSomeDays };
  });
  const single = unmarked.filter(
    (round) => !triggers.some((trigger) => ringsAt(trigger, round)) && doseInstant(round) > now,
  );
  return { repeating, single: single.slice(0, ENOUGH), unmarked: unmarked.slice(0, ENOUGH) };
}
