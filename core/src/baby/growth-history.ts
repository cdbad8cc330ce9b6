import type { CalendarDate } from '../time/calendar';
import { growthAgeDays } from './age';
import type { Baby } from './baby';
import { scoreGrowth, type GrowthScores, type Measurements } from './growth';
import type { GrowthEntry } from './growth-entry';

export interface GrowthPoint extends Measurements {
  /** Null for the birth weight, which is kept with the baby. */
  entryId: string | null;
  date: CalendarDate;
  weightKg: number;
  scores: GrowthScores;
}

type Measured = Pick<GrowthEntry, 'date' | 'weightKg' | 'lengthCm' | 'headCm'> & { id?: string };

export function growthPoint(baby: Baby, { id, date, weightKg, lengthCm, headCm }: Measured): GrowthPoint {
  const measurements = { ageDays: growthAgeDays(baby, date), weightKg, lengthCm, headCm };
  return { entryId: id ?? null, date, ...measurements, scores: scoreGrowth({ sex: baby.sex, ...measurements }) };
}

/** The birth weight and every entry, scored. Both `entries` and the result are oldest first. */
export function growthHistory(baby: Baby, entries: readonly GrowthEntry[]): GrowthPoint[] {
  const atBirth = baby.birthWeightKg ? [{ date: baby.birthDate, weightKg: baby.birthWeightKg }] : [];
  return [...atBirth, ...entries].map((measured) => growthPoint(baby, measured));
}
