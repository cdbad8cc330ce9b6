import { z } from 'zod';
import { UNITS, type VitalType, type VitalUnit } from '../vitals/measures';

export const unitChoices = z.object({
  temp: z.enum(['°C', '°F']),
  glucose: z.enum(['mg/dL', 'mmol/L']),
  weight: z.enum(['kg', 'lb']),
});
export type UnitChoices = z.infer<typeof unitChoices>;

const FAHRENHEIT_REGIONS = 'US BS BZ KY LR PW FM MH'.split(' ');
const POUND_REGIONS = 'US LR MM'.split(' ');
const MMOL_REGIONS =
  'GB IE CA AU NZ ZA CN HK SG MY VN RU UA BY KZ NL SE NO DK FI IS CH CZ SK HU HR SI RS BG EE LV LT MT'.split(' ');

export function defaultUnits(region: string | null): UnitChoices {
  const isIn = (regions: string[]): boolean => region !== null && regions.includes(region);
  return {
    temp: isIn(FAHRENHEIT_REGIONS) ? '°F' : '°C',
    glucose: isIn(MMOL_REGIONS) ? 'mmol/L' : 'mg/dL',
    weight: isIn(POUND_REGIONS) ? 'lb' : 'kg',
  };
}

export function unitFor(type: VitalType, choices: UnitChoices): VitalUnit {
  return type === 'temp' || type === 'glucose' ? choices[type] : UNITS[type][0];
}
