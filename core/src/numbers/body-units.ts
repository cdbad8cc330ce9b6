import { z } from 'zod';
import { roundTo } from './decimal';

export const weightUnit = z.enum(['kg', 'g', 'lb']);
export type WeightUnit = z.infer<typeof weightUnit>;
export type LengthUnit = 'cm' | 'in';
export type BodyUnit = WeightUnit | LengthUnit;

export const OUNCES_PER_POUND = 16;

const IN_METRIC: Record<BodyUnit, number> = { kg: 1, g: 0.001, lb: 0.45359237, cm: 1, in: 2.54 };

/** In kilograms or centimetres, as weights and lengths are stored. */
export function toMetric(value: number, unit: BodyUnit): number {
  return roundTo(value * IN_METRIC[unit], 3);
}

export function fromMetric(value: number, unit: BodyUnit): number {
  return value / IN_METRIC[unit];
}

export function poundsAndOunces(weightKg: number): { pounds: number; ounces: number } {
  const allOunces = roundTo(fromMetric(weightKg, 'lb') * OUNCES_PER_POUND, 1);
  return { pounds: Math.floor(allOunces / OUNCES_PER_POUND), ounces: roundTo(allOunces % OUNCES_PER_POUND, 1) };
}
