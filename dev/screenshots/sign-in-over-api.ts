import type { SignedIn } from '@halewise/core/users/sign-in';
import type { Page } from '@playwright/test';
import { LOGINS, TEST_CODE, type LoginName } from '../logins';

/** For a shot that needs a second person, and not their screen. */
export async function signInOverApi({ request }: Page, apiUrl: string, login: LoginName): Promise<SignedIn> {
  const data = { email: LOGINS[login].email, code: TEST_CODE };
  await request.post(`${apiUrl}/auth/request-code`, { data });
  return (await request.post(`${apiUrl}/auth/verify`, { data })).json();
}
