import { startSideServer } from './side-server';
import { START } from './start';

/** Every run starts at the same moment in the same zone, so that none meets midnight or depends on the date. */
export default async function setUp() {
  process.env.TZ = 'UTC';
  const clockShiftMs = Date.parse(START) - Date.now();
  const { url, databaseUrl, filesDir, tokens, stop } = await startSideServer({ clockShiftMs });
  Object.assign(process.env, {
    TEST_CLOCK_SHIFT_MS: String(clockShiftMs),
    TEST_API_URL: url,
    TEST_DATABASE_URL: databaseUrl,
    TEST_FILES_DIR: filesDir,
    TEST_TOKENS: JSON.stringify(tokens),
  });
  globalThis.stopServer = stop;
}
