import { tap, type } from '../../browser/phone';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'apply-facility', as: 'newcomer', path: '/apply/facility' },
  { name: 'apply-crew', as: 'newcomer', path: '/apply/crew' },
  {
    name: 'waiting',
    as: 'newcomer',
    path: '/about-you',
    async act(page) {
      await tap(page, /Register a crew/);
      await type(page, 'Your full name', 'Leo Fuentes');
      await type(page, 'Name of the unit', 'Prado unit 7');
      await type(page, 'The crew’s phone', '+598 5550 0377');
      await type(page, 'Licence or registration number', 'AMB 1180');
      await tap(page, 'Send application');
      await page.getByText('We are checking your application').waitFor();
    },
  },
  { name: 'queue', as: 'moderator', path: '/moderator/verification' },
  { name: 'application', as: 'moderator', path: '/moderator/verification', act: (page) => tap(page, /Jacaranda/) },
  {
    name: 'reject',
    as: 'moderator',
    path: '/moderator/verification',
    async act(page) {
      await tap(page, /Harbour unit 2/);
      await tap(page, 'Reject');
    },
  },
  {
    name: 'team',
    as: 'staff',
    path: '/staff/team',
    async act(page) {
      await tap(page, 'Invite');
      await type(page, 'E-mail address', 'valeria@example.org');
      await tap(page, 'Send invitation');
      await page.getByText(/^Open until/).waitFor();
    },
  },
];
