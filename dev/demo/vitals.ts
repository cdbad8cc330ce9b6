import { roundTo } from '@halewise/core/numbers/decimal';
import { addDays, localMoment } from '@halewise/core/time/calendar';
import { DAY_MS } from '@halewise/core/time/durations';
import { verdictOn } from '@halewise/core/vitals/judge';
import { decimalsOf, UNITS, type VitalType } from '@halewise/core/vitals/measures';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { writeEntries } from '@halewise/server/logs/write';
import type { LoginName } from '../logins';
import { demoId, wobble, type Demo } from './demo';

const DAYS_OF_HISTORY = 150;
const CLIMB_DAYS = 9;
const SWING_MS = 8 * DAY_MS;

interface Habit {
  login: LoginName;
  type: VitalType;
  time: string;
  everyDays: number;
  usual: [number, number?];
  spread: number;
  /** How far the first number has risen over the last days. */
  climb?: number;
  context?: Partial<Reading>;
}

const cuff: Partial<Reading> = { posture: 'seated', arm: 'left' };
const fasting: Partial<Reading> = { meal: 'fasting' };

const HABITS: Habit[] = [
  { login: 'pregnant', type: 'bp', time: '07:40', everyDays: 1, usual: [118, 75], spread: 3, climb: 18, context: cuff },
  { login: 'pregnant', type: 'bp', time: '20:15', everyDays: 1, usual: [120, 76], spread: 3, climb: 16, context: cuff },
  { login: 'pregnant', type: 'hr', time: '07:40', everyDays: 1, usual: [83], spread: 5 },
  { login: 'pregnant', type: 'spo2', time: '07:45', everyDays: 2, usual: [98], spread: 1.4 },
  { login: 'pregnant', type: 'temp', time: '07:30', everyDays: 3, usual: [36.7], spread: 0.3 },
  { login: 'pregnant', type: 'glucose', time: '07:20', everyDays: 2, usual: [87], spread: 6, context: fasting },
  { login: 'pregnant', type: 'resp', time: '20:20', everyDays: 4, usual: [16], spread: 2 },
  { login: 'chronic', type: 'bp', time: '08:10', everyDays: 1, usual: [132, 81], spread: 9, context: cuff },
  { login: 'chronic', type: 'bp', time: '19:30', everyDays: 1, usual: [128, 79], spread: 8, context: cuff },
  { login: 'chronic', type: 'hr', time: '08:10', everyDays: 1, usual: [71], spread: 7 },
  { login: 'chronic', type: 'glucose', time: '07:50', everyDays: 1, usual: [124], spread: 18, context: fasting },
  { login: 'chronic', type: 'spo2', time: '08:15', everyDays: 3, usual: [96.5], spread: 1.5 },
  { login: 'mother', type: 'bp', time: '09:30', everyDays: 7, usual: [114, 73], spread: 6, context: cuff },
  { login: 'mother', type: 'hr', time: '09:30', everyDays: 7, usual: [72], spread: 6 },
];

function readingOn(habit: Habit, today: string, daysAgo: number): Reading {
  const { login, type, time, usual, spread, climb = 0 } = habit;
  const date = addDays(today, -daysAgo);
  const name = `vital/${login}/${type}/${date}/${time}`;
  const [unit] = UNITS[type];
  const slowSwing = Math.sin(Date.parse(date) / SWING_MS);
  const offset = (0.6 * wobble(name) + 0.5 * slowSwing) * spread + climb * Math.max(0, 1 - daysAgo / CLIMB_DAYS);
  const value1 = roundTo(usual[0] + offset, decimalsOf(unit));
  const values = { type, unit, value1, value2: usual[1] && Math.round(usual[1] + offset * 0.6) };
  const takenAt = localMoment(date, time).toISOString();
  const verdict = verdictOn(values, { ageMonths: null, isMaternal: login === 'pregnant', thresholds: [] });
  return { id: demoId(name), editedAt: takenAt, takenAt, ...verdict, ...values, ...habit.context };
}

export async function seedVitals({ parts, people, today }: Demo): Promise<void> {
  for (const habit of HABITS) {
    const readings = Array.from({ length: DAYS_OF_HISTORY / habit.everyDays }, (_, turn) =>
      readingOn(habit, today, turn * habit.everyDays),
    ).filter(({ takenAt }) => takenAt <= parts.now().toISOString());
    await writeEntries(parts.db, people[habit.login].id, vitalLog, readings);
  }
}
