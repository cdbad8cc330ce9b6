import { tap, type } from '../../browser/phone';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'overview', as: 'pregnant', path: '/vitals' },
  { name: 'overview-empty', as: 'empty', path: '/vitals' },
  { name: 'pressure', as: 'pregnant', path: '/vitals/history/bp' },
  {
    name: 'add',
    as: 'pregnant',
    path: '/vitals/add',
    async act(page) {
      await tap(page, 'Seated');
      await tap(page, 'Left arm');
      await type(page, 'Pulse', '72');
      await type(page, 'Upper (systolic)', '124');
      await type(page, 'Lower (diastolic)', '79');
    },
  },
  {
    name: 'critical',
    as: 'mother',
    path: '/vitals/add?type=spo2',
    async act(page) {
      await type(page, 'Oxygen', '88');
      await tap(page, 'Save reading');
    },
  },
];
