import { z } from 'zod';
import type { FieldErrors } from '../contracts/error';
import { calendarDate, id, text } from '../contracts/fields';
import { entryFields } from '../logs/log';
import type { VitalValues } from '../vitals/measures';
import { valueErrors } from '../vitals/plausible';

const MAX_NOTES_LENGTH = 2000;

export const CHECK_UP_VITALS = ['bp', 'temp'] as const;
export type CheckUpVital = (typeof CHECK_UP_VITALS)[number];

export const temperatureUnit = z.enum(['°C', '°F']);
export type TemperatureUnit = z.infer<typeof temperatureUnit>;

const readingIds = z.object({ bp: id.optional(), temp: id.optional() });
export type ReadingIds = z.infer<typeof readingIds>;

/** What an antenatal visit and a postnatal check share. */
export const checkUp = z.object({
  ...entryFields,
  date: calendarDate,
  bpSys: z.number().int('Use a whole number.').nullish(),
  bpDia: z.number().int('Use a whole number.').nullish(),
  notes: text(MAX_NOTES_LENGTH).optional(),
  /** The readings that a phone made of its pressure and temperature. When this is absent, the server makes them. */
  readingIds: readingIds.optional(),
  /** The readings that the server made. */
  serverReadingIds: readingIds.optional(),
});
export type CheckUp = z.infer<typeof checkUp> & { temperature?: number; temperatureUnit?: TemperatureUnit };

export type Measured = Pick<CheckUp, 'bpSys' | 'bpDia' | 'temperature' | 'temperatureUnit'>;

/** A check-up's pressure and temperature, as ordinary vitals. */
export function vitalsOf(measured: Measured): Partial<Record<CheckUpVital, VitalValues>> {
  const { bpSys, bpDia, temperature, temperatureUnit: unit = '°C' } = measured;
  return {
    bp: typeof bpSys === 'number' ? { type: 'bp', value1: bpSys, value2: bpDia, unit: 'mmHg' } : undefined,
    temp: temperature === undefined ? undefined : { type: 'temp', value1: temperature, unit },
  };
}

export function hasSameValues(a: VitalValues, b: VitalValues): boolean {
  return a.unit === b.unit && a.value1 === b.value1 && (a.value2 ?? null) === (b.value2 ?? null);
}

export function measuredErrors(measured: Measured): FieldErrors | null {
  const { bp, temp } = vitalsOf(measured);
  if (!bp && typeof measured.bpDia === 'number') return { bpSys: 'Enter the upper pressure too.' };
  const pressure = bp && valueErrors(bp);
  if (pressure?.value1) return { bpSys: pressure.value1 };
  if (pressure?.value2) return { bpDia: pressure.value2 };
  const temperature = temp && valueErrors(temp)?.value1;
  return temperature ? { temperature } : null;
}

export type Linked = Pick<CheckUp, 'id' | 'readingIds' | 'serverReadingIds'>;

export function linkedReadingIds(entry: Linked): ReadingIds | undefined {
  return entry.readingIds ?? entry.serverReadingIds;
}

/** A check-up with its readings as they stand now, since she can correct or delete them among her vitals. */
export function withCurrentReadings<Entry extends Linked>(
  entry: Entry,
  findReading: (id: string) => VitalValues | null | undefined,
): Entry {
  const ids = linkedReadingIds(entry);
  if (!ids) return entry;
  const pressure = ids.bp ? findReading(ids.bp) : null;
  const temperature = ids.temp ? findReading(ids.temp) : null;
  return {
    ...entry,
    bpSys: pressure?.value1,
    bpDia: pressure?.value2,
    temperature: temperature?.value1,
    temperatureUnit: temperature?.unit,
  };
}
