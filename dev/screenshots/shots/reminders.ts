import type { Page } from '@playwright/test';
import { pick, tap, type } from '../../browser/phone';
import { refusePermissions } from '../refuse-permissions';
import type { Shot } from '../shot';

async function openWarfarin(page: Page): Promise<void> {
  await tap(page, /^Warfarin/);
}

export const shots: Shot[] = [
  { name: 'doses', as: 'chronic', path: '/medicines' },
  { name: 'empty', as: 'empty', path: '/medicines' },
  {
    name: 'notifications-off',
    as: 'new patient',
    path: '/medicines',
    async act(page) {
      await refusePermissions(page);
      await page.getByText('Notifications are off').waitFor();
    },
  },
  { name: 'menu', as: 'chronic', path: '/medicines', act: openWarfarin },
  { name: 'my-medicines', as: 'chronic', path: '/medicines?view=medicines' },
  { name: 'medicine', as: 'chronic', path: '/medicines?view=medicines', act: openWarfarin },
  {
    name: 'stock',
    as: 'chronic',
    path: '/medicines?view=medicines',
    async act(page) {
      await openWarfarin(page);
      await tap(page, /Enough for/);
    },
  },
  {
    name: 'edit',
    as: 'chronic',
    path: '/medicines?view=medicines',
    async act(page) {
      await tap(page, /^Metformin/);
      await tap(page, 'Edit medicine');
    },
  },
  {
    name: 'calendar',
    as: 'chronic',
    path: '/reminders/calendar',
    async act(page) {
      await tap(page, 'Earlier month');
      await tap(page, /: Missed$/);
    },
  },
  {
    name: 'add',
    as: 'chronic',
    path: '/reminders/new?drugId=furosemide&name=Furosemide',
    async act(page) {
      await type(page, 'Dose', '1 tablet');
      await tap(page, 'Certain days');
      await tap(page, 'Monday');
      await tap(page, 'Thursday');
      await tap(page, 'Add a time');
      await pick(page, '14:00');
    },
  },
  {
    name: 'add-refused',
    as: 'chronic',
    path: '/reminders/new',
    async act(page) {
      await tap(page, 'As needed');
      await tap(page, 'Save reminder');
    },
  },
  { name: 'notification-settings', as: 'chronic', path: '/settings/notifications' },
  { name: 'home', as: 'chronic', path: '/home' },
  {
    name: 'paused',
    as: 'mother',
    path: '/reminders/new?drugId=labetalol&name=Labetalol',
    async act(page) {
      await type(page, 'Dose', '100 mg');
      await tap(page, 'Save reminder');
      await tap(page, 'My medicines');
      await tap(page, /^Labetalol/);
      await tap(page, 'Pause');
      await tap(page, 'Back');
    },
  },
];
