import { z } from 'zod';
import { instant, requiredText, text } from '../contracts/fields';
import { phoneNumber } from '../contracts/phone-number';
import { defineLog, entryFields } from '../logs/log';
import { DAY_MS } from '../time/durations';
import { bloodGroup, sex } from '../users/user';
import type { Reading } from '../vitals/reading';

export const MAX_CARD_LINES = 100;
const MAX_CARD_ALERTS = 5;
export const RECENT_ALERT_DAYS = 7;

export const emergencyContact = z.object({
  name: requiredText(100, 'Enter their name.'),
  relation: text(50),
  phone: phoneNumber,
});
export type EmergencyContact = z.infer<typeof emergencyContact>;

/** One entry a person, under the natural key `'own'`. Removing the contact saves a null. */
export const emergencyContactLog = defineLog({
  kind: 'emergencyContact',
  path: '/emergency-contacts',
  entry: z.object({ ...entryFields, contact: emergencyContact.nullable() }),
});

const line = text(500);
const lines = z.array(line).max(MAX_CARD_LINES);

/** Made on the phone, so that it is readable offline and includes entries that have not synced yet. */
export const emergencyCard = z.object({
  ageYears: z.int().nullable(),
  sex: sex.nullable(),
  bloodGroup: bloodGroup.nullable(),
  allergies: lines,
  conditions: lines,
  medicines: lines,
  weeksPregnant: z.int().nullable(),
  alerts: z.array(z.object({ title: line, takenAt: instant })).max(MAX_CARD_ALERTS),
  contact: emergencyContact.nullable(),
});
export type EmergencyCard = z.infer<typeof emergencyCard>;

/** From readings that are oldest first: the critical alerts and then the warnings, each newest first. */
export function recentAlerts(readings: readonly Reading[], now: Date): Reading[] {
  const since = new Date(now.getTime() - RECENT_ALERT_DAYS * DAY_MS).toISOString();
  const recent = readings.filter(({ takenAt }) => takenAt >= since).reverse();
  return ['critical', 'warn']
    .flatMap((level) => recent.filter(({ alertLevel }) => alertLevel === level))
    .slice(0, MAX_CARD_ALERTS);
}
