import { askForCode, type } from '../../browser/phone';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'welcome', as: 'stranger', path: '/welcome' },
  { name: 'email', as: 'stranger', path: '/sign-in' },
  {
    name: 'code',
    as: 'stranger',
    path: '/welcome',
    async act(page) {
      await askForCode(page, 'sofia@example.org');
      await type(page, 'Six-digit code', '4829');
    },
  },
  {
    name: 'wrong-code',
    as: 'stranger',
    path: '/welcome',
    async act(page) {
      await askForCode(page, 'maria.de.los.angeles.fernandez.etcheverry@example.org');
      await type(page, 'Six-digit code', '482900');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'about-you', as: 'newcomer', path: '/about-you' },
];
