import { applications } from '@halewise/server/accounts/tables';
import { facilities } from '@halewise/server/facilities/tables';
import { isNotNull } from 'drizzle-orm';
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

test('every facility has an application for a moderator to act on', async () => {
  await seedDemo(server.parts);

  expect(await server.db.$count(applications, isNotNull(applications.facilityId))).toBe(
    await server.db.$count(facilities),
  );
});
