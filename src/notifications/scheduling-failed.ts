import { z } from 'zod';
import { defineLocalValue } from '@/src/store/local-values';

/** The phone refused part of the last plan. Like any local value, clearing it makes the planner run again. */
export const schedulingFailed = defineLocalValue('schedulingFailed', z.boolean(), false);
