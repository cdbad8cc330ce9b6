import { z } from 'zod';
import { id, instant, requiredText, text } from '../contracts/fields';
import { pageQuery } from '../contracts/page';
import { phoneNumber } from '../contracts/phone-number';
import { facility, facilityInput, facilityKind } from '../facilities/facility';
import { profileInput } from '../users/user';

const applicant = {
  applicantName: profileInput.shape.name,
  licence: requiredText(100, 'Enter the licence or registration number.'),
};

export const facilityApplication = facilityInput.extend(applicant);
export type FacilityApplication = z.infer<typeof facilityApplication>;

export const crewApplication = z.object({
  ...applicant,
  unitName: requiredText(100, 'Enter the name of your unit.'),
  phone: phoneNumber,
});
export type CrewApplication = z.infer<typeof crewApplication>;

export const applicationStatus = z.enum(['pending', 'approved', 'suspended', 'rejected']);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

export const application = z.object({
  id,
  status: applicationStatus,
  /** Why it was rejected or suspended. */
  reason: z.string().nullable(),
  /** When it was sent. */
  at: instant,
  kind: z.enum([...facilityKind.options, 'crew']),
  /** The facility's or the unit's. */
  name: z.string(),
  phone: z.string(),
  address: z.string().nullable(),
  place: facility.pick({ lat: true, lng: true, timeZone: true }).nullable(),
  licence: z.string(),
  applicantName: z.string().nullable(),
  applicantEmail: z.string().nullable(),
});
export type Application = z.infer<typeof application>;

export const ownApplication = z.object({ application: application.nullable() });
export type OwnApplication = z.infer<typeof ownApplication>;

export const applicationsQuery = pageQuery.extend({
  status: applicationStatus.default('pending'),
  q: text(100).optional(),
});
export type ApplicationsQuery = z.infer<typeof applicationsQuery>;
