import { point } from '@halewise/core/geo/point';
import { z } from 'zod';

/** A point, with the facility's name when it was picked by one. */
export const place = point.extend({ name: z.string().optional() });
export type Place = z.infer<typeof place>;
