import { z } from 'zod';
import { id, requiredText } from '../contracts/fields';
import { phoneNumber } from '../contracts/phone-number';
import { point } from '../geo/point';
import { ratingFields } from '../ratings/rating';
import { timeZone } from './time-zone';

export const facilityKind = z.enum(['hospital', 'clinic', 'lab'], { error: 'Choose one.' });
export type FacilityKind = z.infer<typeof facilityKind>;

export const facilityInput = z.object({
  name: requiredText(120, "Enter the facility's name."),
  kind: facilityKind,
  ...point.shape,
  address: requiredText(200, 'Enter the address.'),
  phone: phoneNumber,
  timeZone,
});
export type FacilityInput = z.infer<typeof facilityInput>;

export const facility = z.object({
  id,
  name: z.string(),
  kind: facilityKind,
  ...point.shape,
  address: z.string(),
  phone: z.string(),
  timeZone: z.string(),
  verified: z.boolean(),
  ...ratingFields,
});
export type Facility = z.infer<typeof facility>;
