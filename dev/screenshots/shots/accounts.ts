import type { Page } from '@playwright/test';
import { tap, type } from '../../browser/phone';
import { demoId } from '../../demo/demo';
import type { Shot } from '../shot';
import { signInOverApi } from '../sign-in-over-api';
import { openStaged } from '../staged-answers';

const invitations = (): object => ({ items: [{ id: demoId('invitation'), facilityName: 'Riverside Hospital' }] });

async function applyAsCrew(page: Page): Promise<void> {
  await tap(page, /Register a crew/);
  await type(page, 'Your full name', 'Leo Fuentes');
  await type(page, 'Name of the unit', 'Prado unit 7');
  await type(page, 'The crew’s phone', '+598 5550 0377');
  await type(page, 'Licence or registration number', 'AMB 1180');
  await tap(page, 'Send application');
  await page.getByText('We are checking your application').waitFor();
}

async function beRejected(page: Page, apiUrl: string): Promise<void> {
  await applyAsCrew(page);
  const headers = { authorization: `Bearer ${(await signInOverApi(page, apiUrl, 'moderator')).token}` };
  const [newest] = (await (await page.request.get(`${apiUrl}/applications`, { headers })).json()).items;
  const data = { decision: 'rejected', reason: 'That licence ran out in March. Please send the renewed number.' };
  await page.request.post(`${apiUrl}/applications/${newest.id}/decision`, { headers, data });
  await page.reload();
  await page.getByText(data.reason).waitFor();
}

export const shots: Shot[] = [
  { name: 'apply-facility', as: 'newcomer', path: '/apply/facility' },
  { name: 'apply-crew', as: 'newcomer', path: '/apply/crew' },
  { name: 'waiting', as: 'newcomer', path: '/about-you', act: applyAsCrew },
  { name: 'rejected', as: 'newcomer', path: '/about-you', act: beRejected },
  {
    name: 'apply-again',
    as: 'newcomer',
    path: '/about-you',
    act: (page, apiUrl) => beRejected(page, apiUrl).then(() => tap(page, 'Apply again')),
  },
  {
    name: 'invited',
    as: 'newcomer',
    path: '/about-you',
    act: openStaged('/about-you', { '/me/invitations': invitations }),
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
