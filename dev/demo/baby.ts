import { babyLog } from '@halewise/core/baby/baby';
import { growthLog } from '@halewise/core/baby/growth-entry';
import { temperatureLog } from '@halewise/core/baby/temperature';
import { vaccinationLog } from '@halewise/core/baby/vaccination';
import { firstDayOfWeek } from '@halewise/core/pregnancy/gestation';
import { moodLog } from '@halewise/core/pregnancy/mood';
import { postnatalLog, type PostnatalCheck } from '@halewise/core/pregnancy/postnatal-check';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { visitLog } from '@halewise/core/pregnancy/visit';
import { addDays, addMonths, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import type { Demo } from './demo';
import { storyWriter } from './story-writer';

const VISITS = [
  { week: 12, weightKg: 63.1, bpSys: 110, bpDia: 70 },
  { week: 26, weightKg: 68.8, bpSys: 112, bpDia: 71 },
  { week: 38, weightKg: 74.5, bpSys: 119, bpDia: 76 },
];
const CHECKS: (Partial<PostnatalCheck> & { day: number })[] = [
  { day: 1, bpSys: 118, bpDia: 76, temperature: 36.9, bleeding: 'moderate', feeding: 'breast' },
  { day: 3, bpSys: 116, bpDia: 74, temperature: 37, bleeding: 'moderate', feeding: 'breast' },
  { day: 14, bpSys: 114, bpDia: 72, bleeding: 'light', feeding: 'breast', notes: 'Stitches have healed well.' },
  { day: 42, bpSys: 112, bpDia: 72, bleeding: 'none', feeding: 'breast' },
];
const GROWTH = [
  { day: 14, weightKg: 3.5, lengthCm: 51, headCm: 35.1 },
  {
    day: 42,
    weightKg: 4.45,
    lengthCm: 54.9,
    headCm: 37.2,
    vaccines: ['hepb-2', 'dtp-1', 'hib-1', 'opv-1', 'pcv-1', 'rota-1'],
  },
  {
    day: 70,
    weightKg: 5.2,
    lengthCm: 57.7,
    headCm: 38.6,
    vaccines: ['hepb-3', 'dtp-2', 'hib-2', 'opv-2', 'pcv-2', 'rota-2'],
  },
  {
    day: 99,
    weightKg: 5.85,
    lengthCm: 60.3,
    headCm: 39.8,
    vaccines: ['hepb-4', 'dtp-3', 'hib-3', 'opv-3', 'pcv-3', 'ipv-1'],
  },
  { day: 120, weightKg: 6.3, lengthCm: 61.9, headCm: 40.5 },
];

export async function seedBaby(demo: Demo): Promise<void> {
  const { write, writeCheckUps } = storyWriter(demo, 'mother');
  const birthDate = addMonths(demo.today, -4);
  const onDay = (day: number): CalendarDate => addDays(birthDate, day);
  const dueDate = onDay(4);

  const pregnancyId = await write(pregnancyLog, [
    {
      lmpDate: firstDayOfWeek(dueDate, 0),
      dueDate,
      status: 'delivered',
      deliveryDate: birthDate,
      heightCm: 167,
      startWeightKg: 62,
    },
  ]);
  await writeCheckUps(
    visitLog,
    VISITS.map((visit) => ({ ...visit, pregnancyId, date: firstDayOfWeek(dueDate, visit.week) })),
  );
  await writeCheckUps(
    postnatalLog,
    CHECKS.map((check) => ({ ...check, pregnancyId, date: onDay(check.day) })),
  );
  await write(moodLog, [{ date: onDay(42), lostEnjoyment: 0, feltLow: 1 }]);

  const babyId = await write(babyLog, [
    {
      pregnancyId,
      name: 'Emma',
      sex: 'female',
      birthDate,
      birthTime: '04:12',
      birthWeightKg: 3.15,
      dueDate,
      ownerGaveBirth: true,
    },
  ]);
  await write(
    growthLog,
    GROWTH.map((entry) => ({ ...entry, babyId, date: onDay(entry.day) })),
  );
  await write(vaccinationLog, [
    { babyId, vaccine: 'bcg', givenOn: onDay(1) },
    { babyId, vaccine: 'hepb-1', givenOn: birthDate },
    { babyId, vaccine: 'Chickenpox', plannedOn: addMonths(birthDate, 12) },
  ]);
  await write(temperatureLog, [
    { babyId, temperature: 38.1, temperatureUnit: '°C', takenAt: localMoment(onDay(99), '21:10').toISOString() },
    { babyId, temperature: 36.9, temperatureUnit: '°C', takenAt: localMoment(onDay(100), '08:05').toISOString() },
  ]);
}
