import { growthLog, type GrowthEntry } from '../../baby/growth-entry';
import type { BabyTemperature } from '../../baby/temperature';
import { naturalId } from '../../logs/log';
import type { VitalUnit, VitalValues } from '../../vitals/measures';
import type { Reading } from '../../vitals/reading';
import { hl7Concept, referenceTo, type Resource } from './resource';

interface Measurement {
  code: object;
  ucumUnit: string;
}

function loinc(text: string, ...codes: string[]): object {
  return { coding: codes.map((code) => ({ system: 'http://loinc.org', code })), text };
}

const BLOOD_PRESSURE = loinc('Blood pressure', '85354-9');
const DIASTOLIC: Measurement = { code: loinc('Diastolic pressure', '8462-4'), ucumUnit: 'mm[Hg]' };

// Each unit belongs to one vital, and LOINC codes glucose by mass and by moles apart.
const BY_UNIT: Record<VitalUnit, Measurement> = {
  mmHg: { code: loinc('Systolic pressure', '8480-6'), ucumUnit: 'mm[Hg]' },
  bpm: { code: loinc('Heart rate', '8867-4'), ucumUnit: '/min' },
  '%': { code: loinc('Oxygen saturation', '2708-6', '59408-5'), ucumUnit: '%' },
  '°C': { code: loinc('Body temperature', '8310-5'), ucumUnit: 'Cel' },
  '°F': { code: loinc('Body temperature', '8310-5'), ucumUnit: '[degF]' },
  'mg/dL': { code: loinc('Blood glucose', '2339-0'), ucumUnit: 'mg/dL' },
  'mmol/L': { code: loinc('Blood glucose', '15074-8'), ucumUnit: 'mmol/L' },
  '/min': { code: loinc('Breathing rate', '9279-1'), ucumUnit: '/min' },
};

const BODY_SIZES = [
  { field: 'weightKg', code: loinc('Body weight', '29463-7'), ucumUnit: 'kg' },
  { field: 'lengthCm', code: loinc('Body length', '8302-2'), ucumUnit: 'cm' },
  { field: 'headCm', code: loinc('Head circumference', '9843-4'), ucumUnit: 'cm' },
] as const;

const VITAL_SIGNS = [hl7Concept('observation-category', 'vital-signs')];
const LABORATORY = [hl7Concept('observation-category', 'laboratory')];

function measured({ code, ucumUnit }: Measurement, value: number, unit = ucumUnit): object {
  return { code, valueQuantity: { value, unit, system: 'http://unitsofmeasure.org', code: ucumUnit } };
}

function vitalFinding({ type, value1, value2, unit }: VitalValues): object {
  const first = measured(BY_UNIT[unit], value1, unit);
  if (type === 'bp' && value2) return { code: BLOOD_PRESSURE, component: [first, measured(DIASTOLIC, value2, unit)] };
  return type === 'glucose' ? { category: LABORATORY, ...first } : first;
}

function observation(id: string, patientId: string, effectiveDateTime: string, finding: object): Resource {
  const subject = referenceTo(patientId);
  return {
    resourceType: 'Observation',
    id,
    status: 'final',
    category: VITAL_SIGNS,
    subject,
    effectiveDateTime,
    ...finding,
  };
}

export function readingObservation(patientId: string, reading: Reading): Resource {
  const note = reading.note ? [{ text: reading.note }] : undefined;
  return observation(reading.id, patientId, reading.takenAt, { ...vitalFinding(reading), note });
}

export function babyTemperatureObservation(taken: BabyTemperature): Resource {
  const finding = vitalFinding({ type: 'temp', value1: taken.temperature, unit: taken.temperatureUnit });
  return observation(taken.id, taken.babyId, taken.takenAt, finding);
}

export function growthObservations(entry: GrowthEntry): Resource[] {
  return BODY_SIZES.flatMap((size) => {
    const value = entry[size.field];
    const id = naturalId(entry.id, growthLog, size.field);
    return value ? [observation(id, entry.babyId, entry.date, measured(size, value))] : [];
  });
}
