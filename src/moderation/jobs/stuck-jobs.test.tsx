import { screen, waitFor } from '@testing-library/react-native';
import { demoAccount } from '@/tests/support/accounts';
import { openApp, tap, type } from '@/tests/support/phone';

test('a stuck job leaves the list when a moderator closes it', async () => {
  await openApp({ account: await demoAccount('moderator'), path: '/moderator/jobs' });

  await tap('Close the job of Harbour unit 2');
  await type('Reason', 'The vehicle broke down');
  await tap('Close it');

  await waitFor(() => expect(screen.queryByText('Harbour unit 2', { includeHiddenElements: true })).toBeNull());
});
