import { startSideProcess } from './side-process';

export default async function setUp() {
  process.env.TZ = 'UTC';
  const { apiUrl, databaseUrl, filesDir, tokens, stop } = await startSideProcess('api');
  Object.assign(process.env, {
    TEST_API_URL: apiUrl,
    TEST_DATABASE_URL: databaseUrl,
    TEST_FILES_DIR: filesDir,
    TEST_TOKENS: JSON.stringify(tokens),
  });
  globalThis.stopServer = stop;
}
