import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { sessionExpired } from '@/src/store/session/session-slice';
import { demoAccount, newAddress, signInAs } from '@/tests/support/accounts';
import { openApp, returnAt, tap, type } from '@/tests/support/phone';

const openAsNewcomer = async () => openApp({ account: await signInAs(newAddress()) });
const standingOf = async ({ api }) => (await api.get('/me')).data.standing;

async function givenCrewApplicant() {
  const account = await signInAs(newAddress());
  const form = { applicantName: 'Leo', unitName: `Unit ${randomUUID()}`, phone: '5550 0377', licence: 'AMB 1180' };
  const { data: user } = await account.api.post('/applications/crew', form);
  const { application } = (await account.api.get('/me/application')).data;
  const moderator = await demoAccount('moderator');
  const decide = (decision) => moderator.api.post(`/applications/${application.id}/decision`, decision);
  return { account: { ...account, user }, application, moderator, decide };
}

async function sendCrewApplication() {
  await type('Your full name', 'Leo Fuentes');
  await type('Name of the unit', 'Prado unit 7');
  await type('The crew’s phone', '+598 5550 0377');
  await type('Licence or registration number', 'AMB 1180');
  await tap('Send application');
}

describe('an applicant', () => {
  test('for a crew waits on a screen that says so', async () => {
    await openAsNewcomer();

    await tap(/Register a crew/);
    await sendCrewApplication();

    expect(await screen.findByText('We are checking your application')).toBeOnTheScreen();
  });

  test('for a facility waits on a screen that says so', async () => {
    await openAsNewcomer();

    await tap(/Register a facility/);
    await type('Your full name', 'Rita Sosa');
    await type('Facility name', 'Ombú Clinic');
    await type('Address', 'Bulevar Artigas 1834');
    await type('Phone', '+598 5550 0310');
    await tap(/Place on the map/);
    await tap('Coordinates');
    await type('Latitude and longitude', '-34.896, -56.165');
    await tap('Use this place');
    await type('Licence or registration number', 'MSP 4471');
    await tap('Send application');

    expect(await screen.findByText('We are checking your application')).toBeOnTheScreen();
  });

  test('is let in once approved', async () => {
    const { account, decide } = await givenCrewApplicant();
    const { device } = await openApp({ account });

    await decide({ decision: 'approved' });
    await returnAt(device, device.now());

    await waitFor(() => expect(screen).toHavePathname('/crew'));
  });

  async function openAsRejected() {
    const { account, decide } = await givenCrewApplicant();
    await decide({ decision: 'rejected', reason: 'The licence has lapsed' });
    await openApp({ account });
  }

  test('who is rejected reads why', async () => {
    await openAsRejected();

    expect(await screen.findByText('The licence has lapsed')).toBeOnTheScreen();
  });

  test('who is rejected applies again by mending only what was wrong', async () => {
    await openAsRejected();

    await tap('Apply again');
    await type('Licence or registration number', 'AMB 2290');
    await tap('Send application');

    expect(await screen.findByText('We are checking your application')).toBeOnTheScreen();
  });
});

describe('a moderator', () => {
  test('approves from the queue', async () => {
    const { account, application, moderator } = await givenCrewApplicant();
    await openApp({ account: moderator, path: '/moderator/verification' });

    await tap(new RegExp(application.name));
    await tap('Approve');
    await tap('Yes, approve');

    await waitFor(async () => expect(await standingOf(account)).toBe('active'));
  });

  test('suspends with a reason', async () => {
    const { account, application, moderator, decide } = await givenCrewApplicant();
    await decide({ decision: 'approved' });
    await openApp({ account: moderator, path: `/moderator/verification/${application.id}` });

    await tap('Suspend');
    await type('Reason', 'The licence has lapsed');
    await tap('Yes, suspend');

    await waitFor(async () => expect(await standingOf(account)).toBe('suspended'));
  });
});

describe('a colleague', () => {
  async function givenInvited() {
    const [staff, email] = [await demoAccount('staff'), newAddress()];
    await staff.api.post('/team/invitations', { email });
    return { staff, account: await signInAs(email) };
  }

  async function givenJoined() {
    const { staff, account } = await givenInvited();
    const [invitation] = (await account.api.get('/me/invitations')).data.items;
    await account.api.post(`/me/invitations/${invitation.id}/accept`, {});
    return { staff, account };
  }

  test('is invited by e-mail from the Team tab', async () => {
    const email = newAddress();
    await openApp({ account: await demoAccount('staff'), path: '/staff/team' });

    await tap('Invite');
    await type('E-mail address', ` ${email.toUpperCase()} `);
    await tap('Send invitation');

    expect(await screen.findByRole('button', { name: `Cancel the invitation to ${email}` })).toBeOnTheScreen();
  });

  test('is asked to join at their first sign-in', async () => {
    const { api } = await openApp({ account: (await givenInvited()).account });

    await tap('Join the team');

    await waitFor(async () => expect((await api.get('/me')).data.role).toBe('staff'));
  });

  test('whose session has ended is offered a way to sign in', async () => {
    const { services } = await openApp({ account: await demoAccount('staff') });
    await act(async () => services.store.dispatch(sessionExpired()));

    await tap('Sign in');

    expect(screen).toHavePathname('/sign-in');
  });

  test('is removed from the Team tab', async () => {
    const { staff, account } = await givenJoined();
    await openApp({ account: staff, path: '/staff/team' });

    await tap(`Remove ${account.user.email}`);
    await tap('Remove from the team');

    await waitFor(async () => expect(await standingOf(account)).toBe('removed'));
  });
});
