import { screen, waitFor } from '@testing-library/react-native';
import { demoAccount } from '@/tests/support/accounts';
import { openApp, tap, type } from '@/tests/support/phone';

/** Five minutes into a run, the jobs that other tests left open are stuck too, and push the demo's off the screen. */
async function closeOtherTestsJobs({ api }) {
  const { items } = (await api.get('/stuck-jobs')).data;
  for (const { id } of items.filter(({ unitName }) => unitName !== 'Hillside unit 7')) {
    await api.post(`/stuck-jobs/${id}/close`, { reason: 'Left by another test' });
  }
}

test('a stuck job leaves the list when a moderator closes it', async () => {
  const moderator = await demoAccount('moderator');
  await closeOtherTestsJobs(moderator);
  await openApp({ account: moderator, path: '/moderator/jobs' });

  await tap('Close the job of Hillside unit 7');
  await type('Reason', 'The vehicle broke down');
  await tap('Close it');

  await waitFor(() => expect(screen.queryByText('Hillside unit 7', { includeHiddenElements: true })).toBeNull());
});
