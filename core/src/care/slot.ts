import { z } from 'zod';
import { id } from '../contracts/fields';

export const HOLD_MINUTES = 5;

/** A moment, with the date and time that the facility's own clock shows at it. */
export const facilityTime = z.object({ start: z.string(), date: z.string(), time: z.string() });
export type FacilityTime = z.infer<typeof facilityTime>;

/** A slot is held while a patient is booking it, and from their request until it is answered. */
export const slotStatus = z.enum(['open', 'held', 'booked', 'blocked']);
export type SlotStatus = z.infer<typeof slotStatus>;

export const slot = facilityTime.extend({
  id,
  doctorId: id,
  end: z.string(),
  status: slotStatus,
  /** The request or the visit that has it. */
  appointmentId: id.nullable(),
});
export type Slot = z.infer<typeof slot>;

/** A length and not a moment, so that a phone whose clock is wrong still counts down truly. */
export const hold = z.object({ slotId: id, secondsLeft: z.number() });
export type Hold = z.infer<typeof hold>;

export const slotEdit = z.object({ status: slotStatus.extract(['open', 'blocked']) });
export type SlotEdit = z.infer<typeof slotEdit>;
