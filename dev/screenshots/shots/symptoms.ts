import type { Page } from '@playwright/test';
import { control, tap, type } from '../../browser/phone';
import { demoCheckId } from '../../demo/symptoms';
import type { Shot } from '../shot';

const SEARCH = 'Search in your words';

async function enter(page: Page, ...names: string[]): Promise<void> {
  await tap(page, 'Continue');
  for (const name of names) {
    await type(page, SEARCH, name);
    for (const label of [name, '2–3 days', 'Moderate', 'Done']) await tap(page, label);
  }
}

/** A shot of a new check, after adding these symptoms and then pressing these controls. */
function afterEntering(name: string, symptoms: string[], presses: string[]): Shot {
  return {
    name,
    as: 'new patient',
    path: '/symptoms/new',
    async act(page) {
      await enter(page, ...symptoms);
      for (const label of presses) await tap(page, label);
    },
  };
}

function withUnreadableAnswer(shot: Shot): Shot {
  return {
    ...shot,
    async act(page, apiUrl) {
      await page.route(`${apiUrl}/symptom-checks`, (route) =>
        route.fulfill({ json: {}, headers: { 'access-control-allow-origin': '*' } }),
      );
      await shot.act?.(page, apiUrl);
    },
  };
}

function offline(shot: Shot): Shot {
  return {
    ...shot,
    async act(page, apiUrl) {
      await page.getByText('Who is it for?').waitFor();
      await page.context().setOffline(true);
      await shot.act?.(page, apiUrl);
    },
  };
}

export const shots: Shot[] = [
  { name: 'history', as: 'chronic', path: '/symptoms' },
  { name: 'history-empty', as: 'empty', path: '/symptoms' },
  {
    name: 'history-failed',
    as: 'chronic',
    path: '/symptoms',
    async act(page, apiUrl) {
      await page.route(`${apiUrl}/symptom-checks*`, (route) => route.abort());
      await page.reload();
      await control(page, 'Try again').waitFor();
    },
  },
  { name: 'who', as: 'new patient', path: '/symptoms/new' },
  { name: 'who-else', as: 'empty', path: '/symptoms/new', act: (page) => tap(page, 'Someone else') },
  {
    name: 'search',
    as: 'empty',
    path: '/symptoms/new',
    async act(page) {
      await enter(page);
      await type(page, SEARCH, 'tummy ache');
      await page.getByText('Belly cramps').waitFor();
    },
  },
  {
    name: 'no-match',
    as: 'empty',
    path: '/symptoms/new',
    async act(page) {
      await enter(page);
      await type(page, SEARCH, 'collywobbles');
      await page.getByText('Nothing by that name').waitFor();
    },
  },
  afterEntering('picked', ['Sore throat', 'Fever'], []),
  afterEntering('course', [], ['Eyes', 'Red eye', 'About a day']),
  afterEntering('question', ['Sore throat', 'Fever'], ['Continue', 'No', 'Not sure']),
  afterEntering('self-care', ['Runny nose', 'Cough'], ['Continue', 'Skip to the result']),
  afterEntering('emergency', ['Chest pain'], ['See what to do']),
  withUnreadableAnswer(afterEntering('failed', ['Cough'], ['Continue', 'Skip to the result'])),
  offline(afterEntering('offline', [], [])),
  offline(afterEntering('offline-emergency', [], ['Fainting', 'Under an hour', 'Severe', 'Done', 'See what to do'])),
  {
    name: 'cause',
    as: 'mother',
    path: `/symptoms/${demoCheckId('throat')}`,
    act: (page) => page.getByText('Strep throat').click(),
  },
  { name: 'see-doctor', as: 'mother', path: `/symptoms/${demoCheckId('throat')}` },
  { name: 'delete', as: 'mother', path: `/symptoms/${demoCheckId('throat')}`, act: (page) => tap(page, /^Delete/) },
  { name: 'personal', as: 'chronic', path: `/symptoms/${demoCheckId('dizzy')}` },
];
