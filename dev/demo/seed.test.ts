import { expect, test } from 'vitest';
import { dumpTables } from '@/tests/support/database-dump';
import { startTestServer } from '@/tests/support/test-server';
import { seedDemo } from './seed';

const server = await startTestServer();

// A write that changes nothing still uses up change numbers.
const dumpData = async () => ({ ...(await dumpTables(server.db)), log_counters: '' });

test('seeding twice changes nothing', async () => {
  await seedDemo(server.parts);
  const once = await dumpData();

  await seedDemo(server.parts);

  expect(await dumpData()).toEqual(once);
});
