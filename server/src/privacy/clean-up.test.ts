import { DAY_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { isNotNull } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { givenDoctorWithSlots } from '@/tests/support/care';
import { startTestServer } from '@/tests/support/test-server';
import { oneTimeCodes, revokedTokens, sessions } from '../auth/tables';
import { slots } from '../care/tables';
import { features } from '../features';
import { rateCounts } from '../rate-limits/tables';

const server = await startTestServer();

const scheduledJobs = features.flatMap(({ jobs = [] }) => jobs).filter(({ schedule }) => schedule);

async function cleanUpAfter(ms) {
  server.passTime(ms);
  await Promise.all(scheduledJobs.map((job) => job.run(server.parts)));
}

const askForCode = () => server.stranger.post('/auth/request-code', { email: 'ana@example.org' });
const signOut = async () => (await server.newUser()).post('/auth/sign-out');

async function holdSlot() {
  const given = await givenDoctorWithSlots(server);
  await given.patient.post(`/slots/${given.slots[0].id}/hold`);
}

beforeEach(async () => {
  await cleanUpAfter(1000 * DAY_MS);
  server.passTime(-1000 * DAY_MS);
});

test.each([
  { thing: 'a code', make: askForCode, table: oneTimeCodes, lifetime: 10 * MINUTE_MS },
  { thing: 'a rate count', make: askForCode, table: rateCounts, lifetime: DAY_MS },
  { thing: 'an idle sign-in', make: () => server.newUser(), table: sessions, lifetime: 90 * DAY_MS },
  { thing: 'a revoked token', make: signOut, table: revokedTokens, lifetime: 365 * DAY_MS },
  { thing: 'a hold', make: holdSlot, table: slots, which: isNotNull(slots.heldBy), lifetime: 5 * MINUTE_MS },
])('$thing is cleared once it has expired, and not before', async ({ make, table, which, lifetime }) => {
  await make();

  await cleanUpAfter(lifetime - MINUTE_MS);
  expect(await server.db.$count(table, which)).toBe(1);

  await cleanUpAfter(2 * MINUTE_MS);
  expect(await server.db.$count(table, which)).toBe(0);
});
