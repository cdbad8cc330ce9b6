import { z } from 'zod';
import { id, instant, text } from '../contracts/fields';
import { phoneNumber } from '../contracts/phone-number';
import { point } from '../geo/point';
import { emergencyCard } from './emergency-card';
import { ending, requestStatus } from './status';

export const MAX_NOTE_LENGTH = 500;

export const requestInput = point.extend({
  /** Made on the phone, so that a copy which arrives late cannot reopen a cancelled request. */
  id: id.optional(),
  note: text(MAX_NOTE_LENGTH).default(''),
  callBackNumber: phoneNumber.optional(),
  card: emergencyCard.optional(),
});
export type RequestInput = z.infer<typeof requestInput>;

/** A request as its patient follows it. */
export const ambulanceRequest = point.extend({
  id,
  patientId: id,
  note: z.string(),
  status: requestStatus,
  /** Null while the request is open. */
  ending: ending.nullable(),
  hasCard: z.boolean(),
  wasHandedBack: z.boolean(),
  /** It is waiting, and a free crew nearby has yet to answer. */
  isOnOffer: z.boolean(),
  crewId: id.nullable(),
  unitName: z.string().nullable(),
  crewPhone: z.string().nullable(),
  crewLat: z.number().nullable(),
  crewLng: z.number().nullable(),
  /** When the crew was at that position. */
  crewAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
  /** The server's clock as it answered. */
  asOf: instant,
});
export type AmbulanceRequest = z.infer<typeof ambulanceRequest>;

export const openRequest = z.object({ id: id.nullable() });
export type OpenRequest = z.infer<typeof openRequest>;

export const coverQuery = z.object({
  lat: z.coerce.number().pipe(point.shape.lat),
  lng: z.coerce.number().pipe(point.shape.lng),
});

export const cover = z.object({ hasFreeCrew: z.boolean() });
export type Cover = z.infer<typeof cover>;
