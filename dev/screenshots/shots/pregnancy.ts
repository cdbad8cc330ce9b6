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
async function startAsNewcomer(page: Page, daysPregnant: number): Promise<void> {
  await type(page, 'Full name', 'Ana Silva');
  await tap(page, /^Birth date/);
  await pick(page, '1994-03-08');
  await tapping('Female', 'Continue', 'Pregnancy', 'Start a pregnancy', /^First day of your last period/)(page);
  await pick(page, addDays(localDate(new Date()), -daysPregnant));
  await tap(page, 'Start following');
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
    as: 'newcomer',
    path: '/about-you',
    async act(page) {
      await startAsNewcomer(page, 34 * 7);
      await tapping('Movements', 'I have noticed a change', 'Start counting', 'I felt a movement', 'Finish')(page);
    },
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
  { name: 'hub-overdue', as: 'newcomer', path: '/about-you', act: (page) => startAsNewcomer(page, 22 * 7) },
  {
    name: 'hub-after-loss',
    as: 'newcomer',
    path: '/about-you',
    async act(page) {
      await startAsNewcomer(page, 11 * 7);
      await tapping('More', 'This pregnancy has ended', 'Stop following')(page);
    },
  },
  { name: 'hub-after-birth', as: 'mother', path: '/pregnancy' },
  { name: 'earlier', as: 'mother', path: '/pregnancy', act: tapping(/\d{4} to /) },
  { name: 'postnatal', as: 'mother', path: '/pregnancy', act: tapping(/^Postnatal checks/) },
  { name: 'check', as: 'mother', path: '/pregnancy', act: tapping(/^Postnatal checks/, 'Log a check') },
  { name: 'mood', as: 'mother', path: '/pregnancy/mood' },
  { name: 'mood-step', as: 'mother', path: '/pregnancy/mood', act: tapping(/^Managing/) },
];
