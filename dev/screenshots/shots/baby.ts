import { babyLog } from '@halewise/core/baby/baby';
import { tap, type } from '../../browser/phone';
import { storyId } from '../../demo/story-writer';
import type { Shot } from '../shot';

const EMMA = `/babies/${storyId('mother', babyLog)}`;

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
  { name: 'danger-signs', as: 'mother', path: '/danger-signs?group=baby' },
];
