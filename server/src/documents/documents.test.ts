import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@halewise/core/time/durations';
import { expect, test } from 'vitest';
import { givenRecord, newStaff, upload } from '@/tests/support/records';
import { copiesOnDisk, sampleJpeg } from '@/tests/support/sample-files';
import { START, startTestServer } from '@/tests/support/test-server';
import { clearUnattachedJob } from '../files/remove';

const server = await startTestServer();

const documentWith = (files) => ({
  id: randomUUID(),
  editedAt: START,
  kind: 'prescription',
  title: 'Amoxicillin',
  date: '2027-01-05',
  files,
});

async function givenDocument() {
  const [owner, content] = [await server.newUser(), sampleJpeg()];
  const { body: file } = await upload(server, owner, content);
  const { body: document } = await owner.post('/documents', documentWith([file]));
  return { owner, content, file, document };
}

async function copiesLeft(content) {
  await server.runQueuedJobs();
  return copiesOnDisk(server.filesDir, content);
}

test('deleting a document takes its files off the disk', async () => {
  const { owner, content, document } = await givenDocument();

  await owner.delete(`/documents/${document.id}`);

  expect(await copiesLeft(content)).toBe(0);
});

test('a file that an edit leaves out is taken off the disk', async () => {
  const { owner, content, document } = await givenDocument();

  await owner.post('/documents', { ...document, editedAt: '2027-01-07T11:00:00Z', files: [] });

  expect(await copiesLeft(content)).toBe(0);
});

test('an outdated edit costs the document no file', async () => {
  const { owner, content, document } = await givenDocument();

  await owner.post('/documents', { ...document, editedAt: '2027-01-07T09:00:00Z', files: [] });

  expect(await copiesLeft(content)).toBe(1);
});

test('an attached file is never cleared away', async () => {
  const { owner, content, file } = await givenDocument();
  await owner.post('/files/missing', { keys: [file.key] });
  server.passTime(30 * DAY_MS);

  await clearUnattachedJob.run(server.parts);

  expect(await copiesLeft(content)).toBe(1);
});

test("staff cannot read a document's file", async () => {
  const { file } = await givenDocument();

  expect((await (await newStaff(server)).get(`/files/${file.key}`)).status).toBe(404);
});

test("nobody can attach another person's upload", async () => {
  const { body: theirs } = await upload(server, await server.newUser(), sampleJpeg());

  const { status } = await (await server.newUser()).post('/documents', documentWith([theirs]));

  expect(status).toBe(404);
});

test("a patient cannot attach their hospital record's file, which would let them delete it", async () => {
  const { patient, record } = await givenRecord(server);
  const file = { key: record.fileKey, mime: 'application/pdf', sizeBytes: 200 };

  expect((await patient.post('/documents', documentWith([file]))).status).toBe(404);
});

test('a file belongs to one document', async () => {
  const { owner, file } = await givenDocument();

  expect((await owner.post('/documents', documentWith([file]))).status).toBe(404);
});

test('a file cannot be listed as another type', async () => {
  const owner = await server.newUser();
  const { body: file } = await upload(server, owner, sampleJpeg());

  const { status } = await owner.post('/documents', documentWith([{ ...file, mime: 'application/pdf' }]));

  expect(status).toBe(400);
});

test('an eleventh file is refused', async () => {
  const eleven = Array.from({ length: 11 }, () => ({ key: randomUUID(), mime: 'image/jpeg', sizeBytes: 200 }));

  const { body } = await (await server.newUser()).post('/documents', documentWith(eleven));

  expect(body.message).toBe('A document holds 10 files at most.');
});
