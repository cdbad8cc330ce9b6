import { control } from '../../browser/phone';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  {
    name: 'unreadable-data',
    as: 'new patient',
    path: '/home',
    async act(page) {
      await page.addInitScript('if (crypto.subtle) crypto.subtle.decrypt = () => Promise.reject(new Error())');
      await page.reload();
      await control(page, 'Start afresh on this phone').waitFor();
    },
  },
];
