import { z } from 'zod';
import { id, requiredText } from '../contracts/fields';
import { facility } from '../facilities/facility';
import { ratingFields } from '../ratings/rating';
import { invoiceDetails } from '../records/record';
import { facilityTime } from './slot';
import { specialty } from './specialty';

export const doctorFields = z.object({
  name: requiredText(100, "Enter the doctor's name."),
  specialty,
  fee: invoiceDetails.shape.amount.nullable().default(null),
  currency: invoiceDetails.shape.currency.nullable().default(null),
});

export const doctorInput = doctorFields.refine((given) => given.fee === null || given.currency !== null, {
  path: ['currency'],
  error: 'Give the currency of the fee.',
});
export type DoctorInput = z.infer<typeof doctorInput>;

/** The id is made on the phone, so that saving again after a lost answer adds nobody twice. */
export const newDoctor = doctorInput.safeExtend({ id: id.optional() });
export type NewDoctor = z.infer<typeof newDoctor>;

export const doctor = z.object({
  id,
  facilityId: id,
  name: z.string(),
  specialty,
  fee: z.number().nullable(),
  currency: z.string().nullable(),
  isRetired: z.boolean(),
  ...ratingFields,
  nextFree: facilityTime.nullable(),
});
export type Doctor = z.infer<typeof doctor>;

export const doctorDetail = doctor.extend({ facility });
export type DoctorDetail = z.infer<typeof doctorDetail>;

export const facilityDetail = facility.extend({ doctors: z.array(doctor) });
export type FacilityDetail = z.infer<typeof facilityDetail>;
