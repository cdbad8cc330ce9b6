import { z } from 'zod';
import { text } from '../contracts/fields';
import { pageQuery } from '../contracts/page';
import { facility } from '../facilities/facility';
import { point } from '../geo/point';
import { doctorDetail } from './doctor';
import { facilityTime } from './slot';
import { specialty } from './specialty';

export const DEFAULT_RADIUS_M = 5000;
export const MAX_RADIUS_M = 200_000;

export const careSearch = pageQuery.extend({
  lat: z.coerce.number().pipe(point.shape.lat),
  lng: z.coerce.number().pipe(point.shape.lng),
  radius: z.coerce.number().positive().max(MAX_RADIUS_M).default(DEFAULT_RADIUS_M),
  q: text(100).optional(),
  specialty: specialty.optional(),
});
export type CareSearch = z.infer<typeof careSearch>;

export const doctorMatch = doctorDetail.extend({ metres: z.number() });
export type DoctorMatch = z.infer<typeof doctorMatch>;

export const facilityMatch = facility.extend({ metres: z.number(), nextFree: facilityTime.nullable() });
export type FacilityMatch = z.infer<typeof facilityMatch>;
