import { birthTimingErrors } from '@halewise/core/baby/baby';
import { fieldRule } from '@halewise/core/contracts/field-rule';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { z } from 'zod';
import { newbornForm } from '@/src/baby/details/newborn-form';

// The id is part of the form, so that saving again after a failure makes no twin.
const newborn = newbornForm.extend({ babyId: z.string() });

export interface TypedBirth {
  babies: z.input<typeof newborn>[];
}

export interface CheckedBirth {
  babies: z.output<typeof newborn>[];
}

export function birthForm(dueDate: CalendarDate): z.ZodType<CheckedBirth, TypedBirth> {
  const bornInTime = newborn.check(fieldRule(({ birthDate }) => birthTimingErrors({ birthDate, dueDate })));
  return z.object({ babies: z.array(bornInTime) });
}
