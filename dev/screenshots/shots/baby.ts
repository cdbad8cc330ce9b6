import { babyLog } from '@halewise/core/baby/baby';
import { addDays, localDate } from '@halewise/core/time/calendar';
import type { Page } from '@playwright/test';
import { pick, tap, type } from '../../browser/phone';
import { storyId } from '../../demo/story-writer';
import type { Shot } from '../shot';

const EMMA = `/babies/${storyId('mother', babyLog)}`;

async function addFeverishNewborn(page: Page): Promise<void> {
  await tap(page, 'Boy');
  await tap(page, /^Date of birth/);
  await pick(page, addDays(localDate(new Date()), -5));
  await tap(page, 'Save baby');
  await tap(page, 'Add a temperature');
  await type(page, 'Temperature', '38.4');
  await tap(page, 'Save temperature');
}

export const shots: Shot[] = [
  { name: 'growth', as: 'mother', path: EMMA },
  { name: 'length', as: 'mother', path: EMMA, act: (page) => tap(page, 'Length') },
  { name: 'weight-for-length', as: 'mother', path: EMMA, act: (page) => tap(page, 'Weight for length') },
  { name: 'add', as: 'empty', path: '/babies/new' },
  { name: 'edit', as: 'mother', path: `${EMMA}/edit` },
  { name: 'measurements', as: 'mother', path: `${EMMA}/measurements` },
  {
    name: 'measurement',
    as: 'mother',
    path: `${EMMA}/measurement`,
    async act(page) {
      await type(page, 'Weight', '6400');
      await tap(page, 'Save measurement');
    },
  },
  { name: 'measurement-in-pounds', as: 'mother', path: `${EMMA}/measurement`, act: (page) => tap(page, 'lb and oz') },
  { name: 'vaccines', as: 'mother', path: `${EMMA}/vaccines` },
  { name: 'vaccine', as: 'mother', path: `${EMMA}/vaccine?dose=rota-3` },
  { name: 'temperatures', as: 'mother', path: `${EMMA}/temperatures` },
  { name: 'temperature', as: 'mother', path: `${EMMA}/temperature` },
  { name: 'fever', as: 'new patient', path: '/babies/new', act: addFeverishNewborn },
  { name: 'danger-signs', as: 'mother', path: '/danger-signs?group=baby' },
];
