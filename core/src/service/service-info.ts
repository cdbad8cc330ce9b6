import { z } from 'zod';

/** Mobile phones route 112 to the local emergency service in most countries. */
export const FALLBACK_EMERGENCY_NUMBER = '112';

export const emergencyNumber = z.string().regex(/^\+?\d{2,15}$/, 'Give digits only, such as 112.');

export const serviceInfo = z.object({ emergencyNumber });
export type ServiceInfo = z.infer<typeof serviceInfo>;
