import { openPhone, signIn } from '@/dev/browser/phone';

export async function phoneSignedInAs(browser, email) {
  const page = await openPhone(browser, { previewUrl: process.env.TEST_PREVIEW_URL, apiUrl: process.env.TEST_API_URL });
  await signIn(page, email);
  return page;
}
