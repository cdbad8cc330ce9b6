import { HOUR_MS } from '@halewise/core/time/durations';
import { describe, expect, test } from 'vitest';
import { givenRecord, lookUp, newStaff, publish, upload } from '@/tests/support/records';
import { sampleJpeg, samplePdf } from '@/tests/support/sample-files';
import { START, startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const INVOICE = { type: 'invoice', title: 'Cardiology visit', amount: 2400.5, currency: 'uyu' };

describe('publishing', async () => {
  const [staff, patient] = [await newStaff(server), await server.newUser()];

  test('an invoice keeps its amount and starts unpaid', async () => {
    const { body } = await publish(server, staff, patient, INVOICE);

    expect(body).toMatchObject({ amount: 2400.5, currency: 'UYU', paid: false, isNew: true });
  });

  test.each([
    ['amount', 'an invoice without an amount', { ...INVOICE, amount: undefined }],
    ['amount', 'a fraction of a cent', { ...INVOICE, amount: 1.005 }],
    ['currency', 'a currency symbol', { ...INVOICE, currency: '$' }],
    ['issuedAt', 'a date in the future', { issuedAt: '2027-01-10' }],
    ['fileKey', 'a photo', { content: sampleJpeg() }],
  ])('names the field %s when given %s', async (field, _what, details) => {
    const { body } = await publish(server, staff, patient, details);

    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test("refuses another person's upload", async () => {
    const { body: theirs } = await upload(server, patient, samplePdf());

    expect((await publish(server, staff, patient, { fileKey: theirs.key })).status).toBe(404);
  });

  test("refuses the file of another patient's record", async () => {
    const { body: theirs } = await publish(server, staff, await server.newUser());

    expect((await publish(server, staff, patient, { fileKey: theirs.fileKey })).status).toBe(404);
  });

  test("refuses another facility's look-up", async () => {
    const { lookUpId } = (await lookUp(await newStaff(server), patient)).body;

    expect((await publish(server, staff, patient, { lookUpId })).body.code).toBe('look_up_needed');
  });

  test('refuses a look-up that is an hour old', async () => {
    const { lookUpId } = (await lookUp(staff, patient)).body;
    server.passTime(HOUR_MS);

    expect((await publish(server, staff, patient, { lookUpId })).body.code).toBe('look_up_needed');
  });

  test('twice makes one record', async () => {
    const { body: first } = await publish(server, staff, patient);

    const { body: second } = await publish(server, staff, patient, { fileKey: first.fileKey });

    expect(second.id).toBe(first.id);
  });
});

describe('the list', async () => {
  const patient = await server.newUser({ name: 'Tomás Acosta' });
  const [lab, hospital] = [await newStaff(server), await newStaff(server, { name: 'Riverside Hospital' })];
  await publish(server, lab, patient, { title: 'Ecografía', issuedAt: '2026-12-09' });
  await publish(server, hospital, patient, { ...INVOICE, issuedAt: '2027-01-04' });
  await publish(server, lab, patient, { title: 'Lipids (LDL)', issuedAt: '2026-11-02' });
  const titlesAt = async (caller, query) =>
    (await caller.get(`/records?${query}`)).body.items.map(({ title }) => title);

  test.each([
    ['is newest first', '', ['Cardiology visit', 'Ecografía', 'Lipids (LDL)']],
    ['filters by type', 'type=invoice', ['Cardiology visit']],
    ['filters by facility', `facilityId=${lab.user.facilityId}`, ['Ecografía', 'Lipids (LDL)']],
    ['is searched whatever the case and accents', 'q=parque+ECOGRAFIA', ['Ecografía']],
    ['takes a percent sign as text', 'q=%25', []],
    ['finds a word in brackets', 'q=ldl', ['Lipids (LDL)']],
    ['finds three letters inside a word', 'q=olo', ['Cardiology visit']],
    ['finds two letters at the start of a word', 'q=ld', ['Lipids (LDL)']],
    ['does not find two letters inside a word', 'q=ol', []],
  ])('%s', async (_idea, query, titles) => {
    expect(await titlesAt(patient, query)).toEqual(titles);
  });

  test("is searched by staff by the patient's name", async () => {
    expect(await titlesAt(hospital, 'q=tomas')).toEqual(['Cardiology visit']);
  });

  test('is searched by staff by a name and a title together', async () => {
    expect(await titlesAt(hospital, 'q=cardio+tomas')).toEqual(['Cardiology visit']);
  });

  test('is searched by staff by initials', async () => {
    expect(await titlesAt(hospital, 'q=T.A.')).toEqual(['Cardiology visit']);
  });

  test('is searched by staff by "surname, first name"', async () => {
    expect(await titlesAt(hospital, 'q=Acosta,+Tomas')).toEqual(['Cardiology visit']);
  });

  test('goes on from its cursor', async () => {
    const { nextCursor } = (await patient.get('/records?limit=2')).body;

    expect(await titlesAt(patient, `cursor=${nextCursor}`)).toEqual(['Lipids (LDL)']);
  });
});

test.each(['U&E', 'Invoice #12', 'PET-CT', 'MRI_L4', 'Na+K'])('staff find "%s" by typing just that', async (title) => {
  const { staff } = await givenRecord(server, { title });

  expect((await staff.get(`/records?q=${encodeURIComponent(title)}`)).body.items).toMatchObject([{ title }]);
});

test('a record stops being new once the patient has seen it', async () => {
  const { patient, record } = await givenRecord(server);

  expect((await patient.post(`/records/${record.id}/seen`)).body.isNew).toBe(false);
});

test('the patient sees an invoice that staff mark paid', async () => {
  const { staff, patient, record } = await givenRecord(server, INVOICE);

  await staff.patch(`/records/${record.id}`, { paid: true });

  expect((await patient.get(`/records/${record.id}`)).body.paid).toBe(true);
});

test('a lab report cannot be marked paid', async () => {
  const { staff, record } = await givenRecord(server);

  expect((await staff.patch(`/records/${record.id}`, { paid: true })).status).toBe(409);
});

describe("one patient's report, published to another and withdrawn", async () => {
  const content = samplePdf();
  const { staff, patient, record } = await givenRecord(server, { content });
  await staff.post(`/records/${record.id}/withdraw`, { reason: 'It is for Nora Díaz' });

  test('shows as withdrawn, without the reason, which may name someone else', async () => {
    const { body } = await patient.get(`/records/${record.id}`);

    expect(body).toMatchObject({ withdrawnAt: START, fileKey: null, withdrawalReason: null });
  });

  test('has its file refused', async () => {
    expect((await patient.get(`/files/${record.fileKey}`)).status).toBe(404);
  });

  test('keeps who, when and why, even through a second withdrawal', async () => {
    server.passTime(HOUR_MS);

    const { body } = await staff.post(`/records/${record.id}/withdraw`, { reason: 'Again' });

    expect(body).toMatchObject({
      withdrawnByName: 'Carla Staff',
      withdrawnAt: START,
      withdrawalReason: 'It is for Nora Díaz',
    });
  });

  test('reaches the right patient as a new record', async () => {
    const nora = await server.newUser();

    const { body: republished } = await publish(server, staff, nora, { content });

    expect((await nora.get(`/files/${republished.fileKey}`)).body).toEqual(content);
  });
});

test('a withdrawal needs a reason', async () => {
  const { staff, record } = await givenRecord(server);

  const { body } = await staff.post(`/records/${record.id}/withdraw`, { reason: ' ' });

  expect(body.fields).toEqual({ reason: 'Give a reason.' });
});
