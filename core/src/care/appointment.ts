import { z } from 'zod';
import { id, requiredText } from '../contracts/fields';
import { facility } from '../facilities/facility';
import { facilityTime } from './slot';
import { specialty } from './specialty';

export const MAX_UPCOMING = 20;

/** A request has lapsed when its time came without an answer. */
export const appointmentStatus = z.enum([
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
  'missed',
  'lapsed',
]);
export type AppointmentStatus = z.infer<typeof appointmentStatus>;

export const appointmentInput = z.object({ slotId: id, reason: requiredText(500, 'Say what the visit is for.') });
export type AppointmentInput = z.infer<typeof appointmentInput>;

export const staffReason = z.object({ reason: requiredText(300, 'Give the patient a reason.') });

export const appointment = facilityTime.extend({
  id,
  patientId: id,
  patientName: z.string(),
  doctorId: id,
  doctorName: z.string(),
  specialty,
  facility,
  /** Null once staff have removed the slot of a visit that did not go ahead. */
  slotId: id.nullable(),
  reason: z.string(),
  status: appointmentStatus,
  /** Why the facility declined or cancelled it. */
  staffReason: z.string().nullable(),
  createdAt: z.string(),
});
export type Appointment = z.infer<typeof appointment>;
