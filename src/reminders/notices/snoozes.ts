import { calendarDate, clockTime, instant } from '@halewise/core/contracts/fields';
import { z } from 'zod';
import { defineLocalValue } from '@/src/store/local-values';

export const snoozes = defineLocalValue(
  'doseSnoozes',
  z.array(z.object({ date: calendarDate, time: clockTime, until: instant })),
  [],
);
