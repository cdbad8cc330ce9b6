import { z } from 'zod';
import { defineLog, entryFields } from '../logs/log';
import { areInOrder } from './limits';
import { measure } from './measures';

const limit = z.number().positive().max(1500).optional();

/** A person's own limits for one measure, in its standard unit. A field left out keeps its default. */
const threshold = z
  .object({ ...entryFields, type: measure, critLow: limit, warnLow: limit, warnHigh: limit, critHigh: limit })
  .refine(areInOrder, 'Limits must rise from critical low to critical high.');

/** The natural key is the measure. */
export const thresholdLog = defineLog({ kind: 'threshold', path: '/thresholds', entry: threshold });
