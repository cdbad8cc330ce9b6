import type { CalendarDate } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import type { DoseMark } from './mark';
import type { KeptVersion, Reminder, ScheduleVersion } from './reminder';
import { doseInstant, slotKey, slotsFrom, type Slot } from './slots';

const MISSED_AFTER_MINUTES = 60;

/** The entries that doses are worked out from. Only the marks of the dates asked about are needed. */
export interface DoseLogs {
  reminders: readonly Reminder[];
  versions: readonly KeptVersion[];
  marks: readonly DoseMark[];
}

export type DoseStatus = 'pending' | 'taken' | 'skipped' | 'missed';

export interface Dose extends Slot {
  reminderId: string;
  drugName: string;
  dose: string;
}

export interface DoseEvent extends Dose {
  status: DoseStatus;
  /** When it was taken or skipped. */
  actedAt: string | null;
  markId: string | null;
  isAsNeeded: boolean;
}

/** The natural key of a scheduled dose's mark. */
export function doseKey(dose: Dose): string {
  return `${dose.reminderId}/${slotKey(dose)}`;
}

export function missedAt(slot: Slot): Date {
  return new Date(doseInstant(slot).getTime() + MISSED_AFTER_MINUTES * MINUTE_MS);
}

/** Oldest first, ending with the reminder as it stands. */
export function timelineOf(reminder: Reminder, versions: readonly KeptVersion[]): ScheduleVersion[] {
  const earlier = versions.filter(({ reminderId, since }) => reminderId === reminder.id && since < reminder.since);
  return [...earlier.sort((a, b) => (a.since < b.since ? -1 : 1)), reminder];
}

/** A reminder's doses from a date on, in order, each by the version in force at its time. There may be no last. */
export function* scheduledDoses(
  reminder: Reminder,
  versions: readonly KeptVersion[],
  from: CalendarDate,
): Generator<Dose> {
  const timeline = timelineOf(reminder, versions);
  for (const [place, version] of timeline.entries()) {
    const replacedAt = timeline[place + 1]?.since;
    if (replacedAt && replacedAt < from) continue;
    for (const slot of slotsFrom(version, from)) {
      if (replacedAt && slotKey(slot) > replacedAt) break;
      yield { reminderId: reminder.id, drugName: version.drugName, dose: version.dose, ...slot };
    }
  }
}

function markedEvents(marks: readonly DoseMark[]): DoseEvent[] {
  return marks.flatMap(({ id, reminderId, drugName, dose, date, time, status, actedAt, isAsNeeded = false }) =>
    status ? { reminderId, drugName, dose, date, time, status, actedAt, markId: id, isAsNeeded } : [],
  );
}

/** The keys of the scheduled doses that are taken or skipped. */
export function markedKeys(marks: readonly DoseMark[]): Set<string> {
  return new Set(marks.filter(({ status, isAsNeeded }) => status && !isAsNeeded).map(doseKey));
}

export function inDoseOrder<Some extends Dose>(doses: Some[]): Some[] {
  return doses
    .map((dose) => ({ dose, key: `${slotKey(dose)} ${dose.drugName.toLowerCase()} ${dose.reminderId}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ dose }) => dose);
}

/** Every dose from one date to another, both included, by time and name. A mark stands whatever the schedule says. */
export function doseEvents(logs: DoseLogs, from: CalendarDate, to: CalendarDate, now: Date): DoseEvent[] {
  const marks = logs.marks.filter(({ date }) => date >= from && date <= to);
  const marked = markedKeys(marks);
  const events = markedEvents(marks);
  for (const reminder of logs.reminders) {
    for (const dose of scheduledDoses(reminder, logs.versions, from)) {
      if (dose.date > to) break;
      if (marked.has(doseKey(dose))) continue;
      const status = now >= missedAt(dose) ? 'missed' : 'pending';
      events.push({ ...dose, status, actedAt: null, markId: null, isAsNeeded: false });
    }
  }
  return inDoseOrder(events);
}

/** The doses that are due together. */
export interface Round<Some extends Dose = Dose> extends Slot {
  doses: Some[];
}

/** Groups doses that are already in order. */
export function roundsOf<Some extends Dose>(doses: Some[]): Round<Some>[] {
  const rounds: Round<Some>[] = [];
  for (const dose of doses) {
    const last = rounds.at(-1);
    if (last?.date === dose.date && last.time === dose.time) last.doses.push(dose);
    else rounds.push({ date: dose.date, time: dose.time, doses: [dose] });
  }
  return rounds;
}
