import { addDays, localDate } from '@halewise/core/time/calendar';
import type { Page } from '@playwright/test';
import { pick, tap, type } from '../../browser/phone';
import type { Shot } from '../shot';

function tapping(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await tap(page, name);
  };
}

/** For states that would spoil a demo login: a new account that has just started a pregnancy. */
function inWeek(week: number, then?: (page: Page) => Promise<void>): Omit<Shot, 'name'> {
  async function act(page: Page): Promise<void> {
    await tapping('Start a pregnancy', /^First day of your last period/)(page);
    await pick(page, addDays(localDate(new Date()), -7 * week));
    await tap(page, 'Start following');
    await then?.(page);
  }
  return { as: 'new patient', path: '/pregnancy', act };
}

async function logWorryingVisit(page: Page): Promise<void> {
  await tap(page, 'Log a visit');
  await type(page, 'Upper pressure', '165');
  await type(page, 'Lower pressure', '112');
  await type(page, 'Haemoglobin', '10.2');
  await tapping('2+', 'Save visit')(page);
  await page.waitForURL(/readings/);
  await tap(page, 'Back');
}

export const shots: Shot[] = [
  { name: 'hub', as: 'pregnant', path: '/pregnancy' },
  { name: 'menu', as: 'pregnant', path: '/pregnancy', act: tapping('More') },
  { name: 'hub-empty', as: 'empty', path: '/pregnancy' },
  { name: 'start', as: 'empty', path: '/pregnancy/details' },
  { name: 'weeks', as: 'pregnant', path: '/pregnancy/weeks' },
  { name: 'visits', as: 'pregnant', path: '/pregnancy/visits' },
  { name: 'visit', as: 'pregnant', path: '/pregnancy/visits', act: tapping(/^Week 26/) },
  { name: 'questions', as: 'pregnant', path: '/pregnancy/questions' },
  { name: 'question', as: 'pregnant', path: '/pregnancy/questions', act: tapping(/^Edit/) },
  { name: 'weight', as: 'pregnant', path: '/pregnancy/weight' },
  { name: 'weigh-in', as: 'pregnant', path: '/pregnancy/weigh-in' },
  {
    name: 'movements',
    as: 'pregnant',
    path: '/pregnancy/movements',
    act: tapping('Start counting', 'I felt a movement', 'I felt a movement', 'I felt a movement'),
  },
  {
    name: 'movements-call',
    ...inWeek(34, tapping('Movements', 'I have noticed a change', 'Start counting', 'I felt a movement', 'Finish')),
  },
  { name: 'contractions', as: 'pregnant', path: '/pregnancy/contractions' },
  {
    name: 'contractions-call',
    as: 'pregnant',
    path: '/pregnancy/contractions',
    act: tapping('A contraction is starting', 'It has ended'),
  },
  { name: 'danger-signs', as: 'pregnant', path: '/danger-signs' },
  { name: 'danger-sign', as: 'pregnant', path: '/danger-signs', act: tapping(/headache/) },
  { name: 'birth', as: 'pregnant', path: '/pregnancy/birth' },
  { name: 'end', as: 'pregnant', path: '/pregnancy/end' },
  { name: 'hub-overdue', ...inWeek(22) },
  { name: 'hub-critical', ...inWeek(32, logWorryingVisit) },
  { name: 'hub-after-loss', ...inWeek(11, tapping('More', 'This pregnancy has ended', 'Stop following')) },
  { name: 'hub-after-birth', as: 'mother', path: '/pregnancy' },
  { name: 'earlier', as: 'mother', path: '/pregnancy', act: tapping(/\d{4} to /) },
  { name: 'postnatal', as: 'mother', path: '/pregnancy', act: tapping(/^Postnatal checks/) },
  { name: 'check', as: 'mother', path: '/pregnancy', act: tapping(/^Postnatal checks/, 'Log a check') },
  { name: 'mood', as: 'mother', path: '/pregnancy/mood' },
  { name: 'mood-step', as: 'mother', path: '/pregnancy/mood', act: tapping(/^Managing/) },
];
