import type { FieldErrors } from '../contracts/error';
import {
  fromStandardUnit,
  measuresOf,
  standardValue,
  UNITS,
  type Measure,
  type VitalUnit,
  type VitalValues,
} from './measures';

// Wide on purpose: refusing a real emergency is worse than storing a typo.
const POSSIBLE: Record<Measure, { name: string; min: number; max: number }> = {
  systolic: { name: 'The upper pressure', min: 40, max: 300 },
  diastolic: { name: 'The lower pressure', min: 20, max: 200 },
  hr: { name: 'A pulse', min: 20, max: 300 },
  spo2: { name: 'Oxygen', min: 40, max: 100 },
  temp: { name: 'A temperature', min: 25, max: 47 },
  glucose: { name: 'Glucose', min: 10, max: 1500 },
  resp: { name: 'Breathing', min: 1, max: 120 },
};

/** Checks a value in the standard unit, and words the range in the unit that the person uses. */
export function rangeError(measure: Measure, value: number, unit: VitalUnit): string | null {
  const { name, min, max } = POSSIBLE[measure];
  if (value >= min && value <= max) return null;
  return `${name} must be between ${fromStandardUnit(min, unit)} and ${fromStandardUnit(max, unit)} ${unit}.`;
}

/** Why no body could give these values, or null when one could. */
export function valueErrors(values: VitalValues): FieldErrors | null {
  const { type, unit, value1, value2 } = values;
  if (!UNITS[type].includes(unit)) return { unit: `The unit must be ${UNITS[type].join(' or ')}.` };
  if (type === 'bp' && typeof value2 !== 'number') return { value2: 'Enter the lower pressure too.' };
  if (type !== 'bp' && typeof value2 === 'number') return { value2: 'Only a pressure has a second number.' };

  for (const measure of measuresOf(type)) {
    const error = rangeError(measure, standardValue(values, measure), unit);
    if (error) return { [measure === 'diastolic' ? 'value2' : 'value1']: error };
  }
  const isSwapped = typeof value2 === 'number' && value2 >= value1;
  return isSwapped ? { value2: 'The lower pressure must be below the upper one.' } : null;
}

/** What impossible values were probably meant to be: the pressure swapped, or the same number in the other unit. */
export function likelyMeant(values: VitalValues): VitalValues | null {
  const inOtherUnits = UNITS[values.type].filter((unit) => unit !== values.unit).map((unit) => ({ ...values, unit }));
  const swapped = values.value2 ? [{ ...values, value1: values.value2, value2: values.value1 }] : [];
  return [...swapped, ...inOtherUnits].find((candidate) => valueErrors(candidate) === null) ?? null;
}
