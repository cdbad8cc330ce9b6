import { dueDateOf } from '@halewise/core/pregnancy/gestation';
import { movementLog } from '@halewise/core/pregnancy/movements';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { questionLog, visitLog, type AntenatalVisit } from '@halewise/core/pregnancy/visit';
import { weighInLog } from '@halewise/core/pregnancy/weight-gain';
import { addDays, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import type { Demo } from './demo';
import { storyWriter } from './story-writer';

const DAYS_PREGNANT = 32 * 7 + 3;

const VISITS: (Partial<AntenatalVisit> & { week: number; nextWeek: number })[] = [
  {
    week: 11,
    nextWeek: 20,
    weightKg: 60.2,
    bpSys: 112,
    bpDia: 70,
    haemoglobin: 12.4,
    notes: 'Dating scan agrees. Started iron and folic acid.',
  },
  { week: 20, nextWeek: 26, weightKg: 63.6, bpSys: 110, bpDia: 68, notes: 'Scan normal. Placenta at the back.' },
  { week: 26, nextWeek: 30, weightKg: 66.3, bpSys: 116, bpDia: 74, haemoglobin: 11.2, urineProtein: 'none' },
  {
    week: 30,
    nextWeek: 34,
    weightKg: 68.4,
    bpSys: 122,
    bpDia: 78,
    notes: 'Measure pressure at home, morning and evening.',
  },
];
const HOME_WEIGHTS = [
  { week: 16, weightKg: 61.8 },
  { week: 23, weightKg: 65 },
  { week: 32, weightKg: 69.3 },
];
const QUESTIONS = ['My pressure is higher at home. Should I come sooner?', 'Who can stay with me during the birth?'];
const COUNTS_ENDED_AT = ['20:48', '20:54', '20:46'];

export async function seedPregnancy(demo: Demo): Promise<void> {
  const { write, writeCheckUps } = storyWriter(demo, 'pregnant');
  const lmpDate = addDays(demo.today, -DAYS_PREGNANT);
  const inWeek = (week: number): CalendarDate => addDays(lmpDate, week * 7);
  const daysAgo = (days: number, time: string): string => localMoment(addDays(demo.today, -days), time).toISOString();

  const pregnancyId = await write(pregnancyLog, [
    {
      lmpDate,
      dueDate: dueDateOf({ lmpDate }),
      status: 'active',
      heightCm: 164,
      startWeightKg: 59,
      carePhone: '+598 5550 0100',
    },
  ]);
  await writeCheckUps(
    visitLog,
    VISITS.map(({ week, nextWeek, ...visit }) => ({
      ...visit,
      pregnancyId,
      date: inWeek(week),
      nextVisit: inWeek(nextWeek),
    })),
  );
  await write(
    weighInLog,
    HOME_WEIGHTS.map(({ week, weightKg }) => ({ pregnancyId, date: inWeek(week), weightKg })),
  );
  await write(
    questionLog,
    QUESTIONS.map((text, place) => ({ pregnancyId, text, isAsked: false, addedAt: daysAgo(3 - place, '21:00') })),
  );
  await write(
    movementLog,
    COUNTS_ENDED_AT.map((time, place) => ({
      pregnancyId,
      startedAt: daysAgo(place + 1, '20:30'),
      endedAt: daysAgo(place + 1, time),
      movements: 10,
      feelsChanged: false,
    })),
  );
}
