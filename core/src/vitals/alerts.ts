import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { judgeReading } from './judge';
import type { VitalType } from './measures';
import type { Reading } from './reading';

const BACKDATED_AFTER_MS = 6 * HOUR_MS;
// An old reading entered today is worth a word for a while; an imported history is not.
const BACKDATED_ALERT_LIFETIME_MS = 48 * HOUR_MS;

const RECHECK_MINUTES: Record<VitalType, number> = { bp: 5, hr: 10, spo2: 5, temp: 60, glucose: 15, resp: 10 };
const MATERNAL_PRESSURE_RECHECK_MINUTES = 15;
const HIGH_GLUCOSE_RECHECK_MINUTES = 60;

export function isBackdated(takenAt: string, enteredAt: Date): boolean {
  return enteredAt.getTime() - Date.parse(takenAt) > BACKDATED_AFTER_MS;
}

/** Whether a reading still says how the person is now. */
export function isRecent({ takenAt }: Reading, now: Date): boolean {
  return !isBackdated(takenAt, now);
}

/** Which way an alert points. A reading sent with only its level is read against the strictest built-in limits. */
export function directionOf(reading: Reading): 'low' | 'high' {
  const crossed = reading.crossed ?? judgeReading(reading, { ageMonths: null, isMaternal: true, thresholds: [] });
  return crossed?.direction ?? (reading.type === 'spo2' ? 'low' : 'high');
}

export function recheckAfterMs(reading: Reading, isMaternal: boolean): number {
  if (reading.type === 'bp' && isMaternal) return MATERNAL_PRESSURE_RECHECK_MINUTES * MINUTE_MS;
  if (reading.type === 'glucose' && directionOf(reading) === 'high') return HIGH_GLUCOSE_RECHECK_MINUTES * MINUTE_MS;
  return RECHECK_MINUTES[reading.type] * MINUTE_MS;
}

/**
 * The few readings that decide which alerts are open: each unanswered alert, and each vital's last reading in range.
 * Both the argument and the result are oldest first.
 */
export function decisiveReadings(readings: readonly Reading[]): Reading[] {
  const backInRange = new Set<VitalType>();
  const decisive: Reading[] = [];
  for (const reading of [...readings].reverse()) {
    const isOvertaken = reading.alertLevel !== 'critical' && backInRange.has(reading.type);
    if (reading.alertLevel === 'none') backInRange.add(reading.type);
    if (!isOvertaken && !reading.acknowledgedAt) decisive.push(reading);
  }
  return decisive.reverse();
}

/**
 * The alerts still standing, most pressing first. A warning ends when it is acknowledged or the same vital is back
 * in range; a critical alert ends only when it is acknowledged.
 */
export function openAlerts(readings: readonly Reading[], now: Date): Reading[] {
  const isCurrent = (reading: Reading): boolean =>
    !reading.isBackdated || now.getTime() - Date.parse(reading.takenAt) < BACKDATED_ALERT_LIFETIME_MS;
  const open = decisiveReadings(readings).filter(isCurrent).reverse();
  return [
    ...open.filter(({ alertLevel }) => alertLevel === 'critical'),
    ...open.filter(({ alertLevel }) => alertLevel === 'warn'),
  ];
}
