import { z } from 'zod';
import type { FieldErrors } from '../contracts/error';
import { calendarDate, id, requiredText } from '../contracts/fields';
import type { CalendarDate } from '../time/calendar';

export const role = z.enum(['patient', 'staff', 'crew', 'moderator']);
export type Role = z.infer<typeof role>;

/** Only an active account may act in its role. Staff and crews start as pending, until a moderator decides. */
export const standing = z.enum(['active', 'pending', 'rejected', 'suspended', 'removed']);
export type Standing = z.infer<typeof standing>;

export const sex = z.enum(['female', 'male', 'other'], { error: 'Choose one.' });
export type Sex = z.infer<typeof sex>;

export const bloodGroup = z.enum(['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-']);
export type BloodGroup = z.infer<typeof bloodGroup>;

export const user = z.object({
  id,
  role,
  standing,
  email: z.string(),
  name: z.string().nullable(),
  birthDate: calendarDate.nullable(),
  sex: sex.nullable(),
  bloodGroup: bloodGroup.nullable(),
  patientCode: z.string(),
  facilityId: id.nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof user>;

export const profileInput = z.object({
  name: requiredText(100, 'Enter your name.'),
  birthDate: calendarDate,
  sex,
  bloodGroup: bloodGroup.nullish(),
});
export type ProfileInput = z.infer<typeof profileInput>;

export function birthDateErrors(birthDate: CalendarDate, today: CalendarDate): FieldErrors | null {
  return birthDate > today ? { birthDate: 'A birth date cannot be in the future.' } : null;
}

export function needsProfile(account: User): boolean {
  return account.name === null || (account.role === 'patient' && (account.birthDate === null || account.sex === null));
}

export function firstName(name: string | null): string {
  return name?.split(/\s+/)[0] ?? '';
}
