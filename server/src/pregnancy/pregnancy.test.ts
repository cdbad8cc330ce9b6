import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { exportOf } from '@/tests/support/privacy';
import { START, startTestServer } from '@/tests/support/test-server';
import { readMaternityStatus } from './status';

const server = await startTestServer();
const WEEK_32 = '2026-05-25';

afterEach(() => vi.unstubAllEnvs());

const create = (caller, path, entry) => caller.post(path, { id: randomUUID(), ...entry });

async function givenPregnancy(details = {}) {
  const mother = await server.newUser();
  const { body: pregnancy } = await create(mother, '/pregnancies', { lmpDate: WEEK_32, ...details });
  return { mother, pregnancy };
}

async function levelOfPressure(caller, details = {}) {
  const reading = { type: 'bp', value1: 165, value2: 112, unit: 'mmHg', takenAt: START, ...details };
  return (await create(caller, '/vitals', reading)).body.alertLevel;
}

const vitalsOf = async (caller) => (await caller.get('/vitals')).body.items;

describe('starting a pregnancy', () => {
  test.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'gives the same due date on a server in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);

      const { mother } = await givenPregnancy();

      expect((await mother.get('/pregnancies')).body.items).toMatchObject([
        { lmpDate: '2026-05-25', dueDate: '2027-03-01', status: 'active' },
      ]);
    },
  );

  test('takes the due date from a scan', async () => {
    const { pregnancy } = await givenPregnancy({ scanDueDate: '2027-03-10' });

    expect(pregnancy.dueDate).toBe('2027-03-10');
  });

  test.each([
    ['today', '2027-01-07', 200],
    ['300 days ago', '2026-03-13', 200],
    ['in the future everywhere', '2027-01-09', 400],
    ['over 300 days ago everywhere', '2026-03-11', 400],
    ['on a day that does not exist', '2026-11-31', 400],
  ])('with a last period %s (%s) answers %i', async (_, lmpDate, status) => {
    const mother = await server.newUser();

    expect((await create(mother, '/pregnancies', { lmpDate })).status).toBe(status);
  });

  test('is judged as of when it was entered, not when it arrives', async () => {
    const { pregnancy } = await givenPregnancy({ lmpDate: '2026-03-01', editedAt: '2026-12-20T10:00:00Z' });

    expect(pregnancy.status).toBe('active');
  });

  test('is refused while another is active', async () => {
    const { mother } = await givenPregnancy();

    expect((await create(mother, '/pregnancies', { lmpDate: '2026-12-01' })).status).toBe(409);
  });
});

test('a pregnancy left open for over 300 days can still be closed', async () => {
  const { mother, pregnancy } = await givenPregnancy({ lmpDate: '2026-03-01', editedAt: '2026-06-01T10:00:00Z' });

  const closed = await mother.post('/pregnancies', { ...pregnancy, editedAt: START, status: 'ended' });

  expect(closed.body.status).toBe('ended');
});

describe('165/112', () => {
  test('only warns without a pregnancy', async () => {
    expect(await levelOfPressure(await server.newUser())).toBe('warn');
  });

  test.each([
    ['at 32 weeks', {}, 'critical'],
    ['42 days after a birth', { status: 'delivered', deliveryDate: '2026-11-26' }, 'critical'],
    ['42 days after a loss', { status: 'ended', endedOn: '2026-11-26' }, 'critical'],
    ['44 days after a birth', { status: 'delivered', deliveryDate: '2026-11-24' }, 'warn'],
  ])('%s', async (_, details, level) => {
    const { mother } = await givenPregnancy(details);

    expect(await levelOfPressure(mother)).toBe(level);
  });

  test.each([
    ['female', 'critical'],
    ['male', 'warn'],
  ])('for a %s parent who entered only the birth is %s', async (sex, level) => {
    const parent = await server.newUser({ sex });
    await create(parent, '/babies', { birthDate: '2027-01-01', sex: 'male' });

    expect(await levelOfPressure(parent)).toBe(level);
  });

  test('is not silenced by a personal threshold', async () => {
    const { mother } = await givenPregnancy();
    await create(mother, '/thresholds', { type: 'systolic', warnHigh: 190, critHigh: 200 });
    await create(mother, '/thresholds', { type: 'diastolic', warnHigh: 120, critHigh: 130 });

    expect(await levelOfPressure(mother)).toBe('critical');
  });
});

test('a raised pressure with signs of pre-eclampsia is critical', async () => {
  const { mother } = await givenPregnancy();

  expect(await levelOfPressure(mother, { value1: 144, value2: 92, hasPreEclampsiaSigns: true })).toBe('critical');
});

describe('a pressure sent with a visit', () => {
  async function givenVisit(details = {}) {
    const { mother, pregnancy } = await givenPregnancy();
    const visit = {
      id: randomUUID(),
      pregnancyId: pregnancy.id,
      date: '2027-01-07',
      bpSys: 165,
      bpDia: 112,
      ...details,
    };
    await mother.post('/antenatal-visits', visit);
    const change = (changes) => {
      server.passTime(MINUTE_MS);
      return mother.put(`/antenatal-visits/${visit.id}`, { ...visit, ...changes });
    };
    return { mother, visit, change };
  }

  test('becomes a vital', async () => {
    const { mother } = await givenVisit();

    expect(await vitalsOf(mother)).toMatchObject([{ value1: 165, value2: 112, alertLevel: 'critical' }]);
  });

  test('from weeks ago is marked as entered later', async () => {
    const { mother } = await givenVisit({ date: '2026-12-01' });

    expect(await vitalsOf(mother)).toMatchObject([{ isBackdated: true }]);
  });

  test('follows a correction', async () => {
    const { mother, change } = await givenVisit();

    await change({ bpSys: 115, bpDia: 72 });

    expect(await vitalsOf(mother)).toMatchObject([{ value1: 115, alertLevel: 'none' }]);
  });

  test('is left alone when only the notes change', async () => {
    const { mother, change } = await givenVisit();
    const before = await vitalsOf(mother);

    await change({ notes: 'Sent to hospital' });

    expect(await vitalsOf(mother)).toEqual(before);
  });

  test('can be cleared and entered again', async () => {
    const { mother, change } = await givenVisit();
    await change({ bpSys: null, bpDia: null });

    await change({ bpSys: 120, bpDia: 80 });

    expect(await vitalsOf(mother)).toMatchObject([{ value1: 120 }]);
  });

  test('goes with the visit', async () => {
    const { mother, visit } = await givenVisit();

    await mother.delete(`/antenatal-visits/${visit.id}`);

    expect(await vitalsOf(mother)).toEqual([]);
  });

  test('is not doubled when the phone has made the reading', async () => {
    const { mother } = await givenVisit({ readingIds: { bp: randomUUID() } });

    expect(await vitalsOf(mother)).toEqual([]);
  });
});

describe.each([
  ['the server', undefined],
  ['a phone', { bp: randomUUID() }],
])('a visit whose reading %s made', (_, readingIds) => {
  async function givenVisit() {
    const { mother, pregnancy } = await givenPregnancy();
    const sent = { pregnancyId: pregnancy.id, date: '2027-01-07', bpSys: 165, bpDia: 112, readingIds };
    const { body: visit } = await create(mother, '/antenatal-visits', sent);
    if (readingIds) await levelOfPressure(mother, { id: readingIds.bp });
    const [reading] = await vitalsOf(mother);
    server.passTime(MINUTE_MS);
    const correct = () => mother.put(`/vitals/${reading.id}`, { ...reading, editedAt: undefined, value1: 156 });
    return { mother, visit, reading, correct };
  }

  test('is listed with the reading’s correction', async () => {
    const { mother, correct } = await givenVisit();

    await correct();

    expect((await mother.get('/antenatal-visits')).body.items).toMatchObject([{ bpSys: 156, bpDia: 112 }]);
  });

  test('is exported with the reading’s correction', async () => {
    const { mother, correct } = await givenVisit();

    await correct();

    expect(JSON.parse((await exportOf(mother))['data/antenatal-visits.json'])).toMatchObject([{ bpSys: 156 }]);
  });

  test('has no pressure once the reading is deleted', async () => {
    const { mother, visit, reading } = await givenVisit();

    await mother.delete(`/vitals/${reading.id}`);

    const { date, bpSys } = (await mother.get(`/antenatal-visits/${visit.id}`)).body;
    expect({ date, bpSys }).toEqual({ date: '2027-01-07', bpSys: undefined });
  });
});

describe('deleting a pregnancy', () => {
  async function givenDeleted() {
    const { mother, pregnancy } = await givenPregnancy({ status: 'delivered', deliveryDate: '2027-01-01' });
    const pregnancyId = pregnancy.id;
    await create(mother, '/antenatal-visits', { pregnancyId, date: '2026-12-20', bpSys: 120, bpDia: 80 });
    await create(mother, '/postnatal-checks', { pregnancyId, date: '2027-01-03', bpSys: 130, bpDia: 85 });
    await mother.delete(`/pregnancies/${pregnancyId}`);
    return mother;
  }

  test('takes its postnatal checks with it', async () => {
    const mother = await givenDeleted();

    expect((await mother.get('/postnatal-checks')).body.items).toEqual([]);
  });

  test('keeps the readings of its visits and checks', async () => {
    expect(await vitalsOf(await givenDeleted())).toMatchObject([{ value1: 130 }, { value1: 120 }]);
  });
});

test('a visit cannot be added to someone else’s pregnancy', async () => {
  const { pregnancy } = await givenPregnancy();

  const answer = await create(await server.newUser(), '/antenatal-visits', {
    pregnancyId: pregnancy.id,
    date: '2027-01-07',
  });

  expect(answer.status).toBe(404);
});

test('her status is read from her babies and her last recorded feeding', async () => {
  const mother = await server.newUser();
  await create(mother, '/babies', { birthDate: '2026-12-01', sex: 'female' });
  await create(mother, '/postnatal-checks', { date: '2026-12-03', feeding: 'breast' });

  expect(await readMaternityStatus(server.db, mother.user.id, '2027-01-07')).toMatchObject({
    isPregnant: false,
    gaveBirthInLastYear: true,
    isBreastfeeding: true,
  });
});
