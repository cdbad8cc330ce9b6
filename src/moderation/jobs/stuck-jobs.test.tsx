import { screen, waitFor } from '@testing-library/react-native';
import { demoAccount } from '@/tests/support/accounts';
import { openApp, tap, type } from '@/tests/support/phone';

test('a stuck job leaves the list when a moderator closes it', async () => {
  await openApp({ account: await demoAccount('moderator'), path: '/moderator/jobs' });

  await tap('Close the job of Hillside unit 7');
  await type('Reason', 'The vehicle broke down');
  await tap('Close it');

  await waitFor(() => expect(screen.queryByText('Hillside unit 7', { includeHiddenElements: true })).toBeNull());
});
