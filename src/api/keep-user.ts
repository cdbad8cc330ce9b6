import type { User } from '@halewise/core/users/user';
import { accountApi } from './account';

interface Lifecycle {
  dispatch(action: ReturnType<typeof accountApi.util.upsertQueryData<'me'>>): unknown;
  queryFulfilled: Promise<{ data: User }>;
}

/** The `onQueryStarted` of a call that answers with the changed account. A failure is its caller's to show. */
export async function keepUser(_input: unknown, { dispatch, queryFulfilled }: Lifecycle): Promise<void> {
  const [outcome] = await Promise.allSettled([queryFulfilled]);
  if (outcome.status === 'fulfilled') dispatch(accountApi.util.upsertQueryData('me', undefined, outcome.value.data));
}
