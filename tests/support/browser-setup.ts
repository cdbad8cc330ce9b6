import { startSideProcess } from './side-process';

export default async function setUp() {
  const { previewUrl, apiUrl, stop } = await startSideProcess('stage');
  Object.assign(process.env, { TEST_PREVIEW_URL: previewUrl, TEST_API_URL: apiUrl });
  return stop;
}
