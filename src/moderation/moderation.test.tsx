import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { demoAccount, newPatient } from '@/tests/support/accounts';
import { goTo, openApp, tap, type } from '@/tests/support/phone';
import { aToilet, report, rule } from '@/tests/support/toilets';

async function givenComment() {
  const [{ api }, moderator, name] = [await newPatient(), await demoAccount('moderator'), randomUUID()];
  const { data: toilet } = await api.post('/toilets', aToilet({ name }));
  const page = `/toilets/${toilet.id}`;
  const { data } = await api.post(`${page}/rating`, { stars: 1, comment: 'Rude words' });
  return { moderator, name, page, id: data.ownRating.id };
}

async function givenReportedComment() {
  const [given, reporter] = [await givenComment(), await newPatient()];
  await report(reporter.api, 'toilet_comment', given.id);
  return { ...given, reporter, ratingCount: async () => (await reporter.api.get(given.page)).data.ratingCount };
}

async function reportAsSpam() {
  await tap(/^Report what/);
  await tap('Spam');
  await tap('Send report');
}

test('a comment reported from its page reaches the moderators with its reason', async () => {
  const { moderator, page, id } = await givenComment();
  await openApp({ path: page });

  await reportAsSpam();

  await screen.findByText('Thank you. A moderator will look at it.');
  const { items } = (await moderator.api.get('/reported-items')).data;
  expect(items.find((item) => item.id === id).reasons).toEqual([{ reason: 'spam', count: 1, notes: [] }]);
});

test('a review is reported from its facility’s page', async () => {
  const { user: staff } = await demoAccount('staff');
  await openApp({ path: `/care/facilities/${staff.facilityId}` });

  await reportAsSpam();

  expect(await screen.findByText('Thank you. A moderator will look at it.')).toBeOnTheScreen();
});

test('reporting something a second time says so', async () => {
  const { reporter, page } = await givenReportedComment();
  await openApp({ account: reporter, path: page });

  await reportAsSpam();

  expect(await screen.findByText('You have already reported this. Thank you.')).toBeOnTheScreen();
});

test('a dismissed item leaves the queue and stays in view', async () => {
  const { moderator, name, ratingCount } = await givenReportedComment();
  await openApp({ account: moderator });

  await tap('Reported items');
  await tap(`Dismiss: Toilet comment, ${name}`);

  await waitFor(() => expect(screen.queryAllByText(name).length).toBe(0));
  expect(await ratingCount()).toBe(1);
});

test('hiding an item is logged with its reason', async () => {
  const { moderator, name } = await givenReportedComment();
  await openApp({ account: moderator, path: '/moderator/reports' });

  await tap(`Hide: Toilet comment, ${name}`);
  await type('Reason for the log (optional)', `An insult at ${name}`);
  await tap('Hide it');
  await screen.findByText('It is hidden.');
  await goTo('/moderator/log');

  expect(await screen.findByText(`An insult at ${name}`)).toBeOnTheScreen();
});

test('a hidden item is restored from its own list', async () => {
  const { moderator, name, id, ratingCount } = await givenReportedComment();
  await rule(moderator.api, id, 'hide');
  await openApp({ account: moderator, path: '/moderator/reports' });

  await tap('Hidden');
  await tap(`Restore: Toilet comment, ${name}`);

  await screen.findByText('It is back in view.');
  expect(await ratingCount()).toBe(1);
});
