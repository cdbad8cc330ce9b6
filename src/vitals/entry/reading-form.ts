import { vitalType, vitalUnit, type VitalType, type VitalUnit, type VitalValues } from '@halewise/core/vitals/measures';
import { likelyMeant, valueErrors } from '@halewise/core/vitals/plausible';
import { arm, mealTiming, posture, reading, type Reading } from '@halewise/core/vitals/reading';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { EnteredReading } from '@/src/alerts/judged';
import { formatNumber } from '@/src/i18n/format';
import { optionalTypedNumber, typedNumber } from '@/src/ui/form/typed-number';

const typedValues = z.object({ type: vitalType, unit: vitalUnit, value1: typedNumber, value2: optionalTypedNumber });

export const asPulse = (value1: number): VitalValues => ({ type: 'hr', unit: 'bpm', value1 });

export const readingForm = typedValues
  .extend({
    id: z.string(),
    pulse: optionalTypedNumber,
    /** Null stands for the moment of saving. */
    takenAt: z.string().nullable(),
    posture: posture.nullable(),
    arm: arm.nullable(),
    meal: mealTiming.nullable(),
    note: reading.shape.note.unwrap(),
  })
  .superRefine((values, context) => {
    const pulseError = values.pulse === undefined ? undefined : valueErrors(asPulse(values.pulse))?.value1;
    for (const [field, message] of Object.entries({ ...valueErrors(values), pulse: pulseError })) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export type TypedReading = z.input<typeof readingForm>;
export type CheckedReading = z.output<typeof readingForm>;
export type ReadingFormState = UseFormReturn<TypedReading, unknown, CheckedReading>;

export function typedNumbers({ value1, value2 }: VitalValues): Pick<TypedReading, 'value1' | 'value2'> {
  return { value1: formatNumber(value1), value2: value2 ? formatNumber(value2) : '' };
}

export function blankReading(id: string, type: VitalType, unit: VitalUnit): TypedReading {
  return {
    id,
    type,
    unit,
    value1: '',
    value2: '',
    pulse: '',
    takenAt: null,
    posture: null,
    arm: null,
    meal: null,
    note: '',
  };
}

export function typedFrom(saved: Reading): TypedReading {
  const { id, type, unit, takenAt, posture = null, arm = null, meal = null, note = '' } = saved;
  return { id, type, unit, ...typedNumbers(saved), pulse: '', takenAt, posture, arm, meal, note };
}

/** What the typed numbers were probably meant to be, when as they stand they are impossible. */
export function suggestionFor(typed: Partial<TypedReading>): VitalValues | null {
  const values = typedValues.safeParse(typed).data;
  return values && valueErrors(values) ? likelyMeant(values) : null;
}

export function enteredReading(form: CheckedReading, now: Date): EnteredReading {
  const { id, type, unit, value1, value2 } = form;
  const context = { posture: form.posture ?? undefined, arm: form.arm ?? undefined, meal: form.meal ?? undefined };
  return {
    id,
    type,
    unit,
    value1,
    value2,
    takenAt: form.takenAt ?? now.toISOString(),
    note: form.note || undefined,
    ...context,
  };
}
