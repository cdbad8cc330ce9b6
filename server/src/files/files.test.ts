import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { MAX_FILE_BYTES } from '@halewise/core/files/file';
import { HOUR_MS } from '@halewise/core/time/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { upload } from '@/tests/support/records';
import { copiesOnDisk, sampleHeic, sampleJpeg, samplePdf, samplePng, sampleText } from '@/tests/support/sample-files';
import { START, startTestServer } from '@/tests/support/test-server';
import { clearUnattachedJob } from './remove';

const server = await startTestServer();
const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
const copiesOf = (content) => copiesOnDisk(server.filesDir, content);

/** Sends the start of an upload over a real connection, and leaves it open. */
async function beginUpload(content, headers = {}) {
  const { token } = await server.newUser();
  const sending = request(`${url}/files`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge', ...headers },
  });
  // Hanging up is the point of these tests.
  sending.on('error', () => undefined);
  onTestFinished(() => void sending.destroy());
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="report.pdf"\r\n\r\n');
  sending.write(content);
  return sending;
}

async function clearAwayAfter(hours) {
  server.passTime(hours * HOUR_MS);
  await clearUnattachedJob.run(server.parts);
  await server.runQueuedJobs();
}

describe('an upload', () => {
  test.each([
    ['image/jpeg', sampleJpeg()],
    ['image/png', samplePng()],
    ['application/pdf', samplePdf()],
  ])('is typed %s by its content, whatever it claims', async (mime, content) => {
    const { body } = await upload(server, await server.newUser(), content);

    expect(body).toEqual({ key: expect.any(String), mime, sizeBytes: 200 });
  });

  test('of exactly 15 MB comes back whole', async () => {
    const [owner, content] = [await server.newUser(), samplePdf(MAX_FILE_BYTES)];
    const { body: file } = await upload(server, owner, content);

    const { body } = await owner.get(`/files/${file.key}`);

    expect(body.equals(content)).toBe(true);
  });

  test.each([
    ['text', 415, sampleText()],
    ['a HEIC photo', 415, sampleHeic()],
    ['one byte too many', 413, samplePdf(MAX_FILE_BYTES + 1)],
  ])('of %s is refused with %i and leaves nothing behind', async (_what, status, content) => {
    const answer = await upload(server, await server.newUser(), content);

    expect([answer.status, copiesOf(content)]).toEqual([status, 0]);
  });

  test('that announces too large a size is refused before it is sent', async () => {
    const sending = await beginUpload(samplePdf(), { 'content-length': 2 * MAX_FILE_BYTES });

    const [response] = await once(sending, 'response');

    expect(response.statusCode).toBe(413);
  });

  test('of no announced size is refused as soon as it passes the limit', async () => {
    const sending = await beginUpload(samplePdf(MAX_FILE_BYTES + 1000));

    const [response] = await once(sending, 'response');

    expect(response.statusCode).toBe(413);
  });

  test('that is cut off leaves nothing behind', async () => {
    const content = samplePdf(100_000);
    const sending = await beginUpload(content);
    await expect.poll(() => copiesOf(content), { timeout: 10_000 }).toBe(1);

    sending.destroy();

    await expect.poll(() => copiesOf(content), { timeout: 10_000 }).toBe(0);
  });

  test('whose form ends in the middle of the file is refused', async () => {
    const sending = await beginUpload(samplePdf());

    const [response] = await once(sending.end(), 'response');

    expect(response.statusCode).toBe(400);
  });

  test('without a file names the field to use', async () => {
    const { body } = await (await server.newUser()).post('/files', {});

    expect(body.message).toBe('Send one whole file, as the multipart field "file".');
  });

  test('sent twice under one key is stored once', async () => {
    const [owner, content, key] = [await server.newUser(), samplePdf(), randomUUID()];
    await upload(server, owner, content, { key });

    const { body } = await upload(server, owner, content, { key });

    expect([body.key, copiesOf(content)]).toEqual([key, 1]);
  });

  test("under another person's key is refused", async () => {
    const { body: theirs } = await upload(server, await server.newUser(), samplePdf());

    const { status } = await upload(server, await server.newUser(), samplePdf(), { key: theirs.key });

    expect(status).toBe(404);
  });

  test('is not found by anyone but its owner', async () => {
    const { body: file } = await upload(server, await server.newUser(), samplePdf());

    expect((await (await server.newUser()).get(`/files/${file.key}`)).status).toBe(404);
  });
});

describe('an upload that nothing attaches', () => {
  test('is cleared away after a day', async () => {
    const content = samplePdf();
    await upload(server, await server.newUser(), content);

    await clearAwayAfter(25);

    expect(copiesOf(content)).toBe(0);
  });

  test('is reported missing once cleared, so that the phone sends it again', async () => {
    const owner = await server.newUser();
    const { body: file } = await upload(server, owner, samplePdf());
    await clearAwayAfter(25);

    const { body } = await owner.post('/files/missing', { keys: [file.key] });

    expect(body.keys).toEqual([file.key]);
  });

  test('gets another day when its phone asks after it', async () => {
    const [owner, content] = [await server.newUser(), samplePdf()];
    const { body: file } = await upload(server, owner, content);
    server.passTime(23 * HOUR_MS);
    await owner.post('/files/missing', { keys: [file.key] });

    await clearAwayAfter(2);

    expect(copiesOf(content)).toBe(1);
  });
});

test('what a crashed process was receiving is cleared away', async () => {
  const [content, path] = [samplePdf(), join(server.filesDir, 'incoming', randomUUID())];
  await writeFile(path, content);
  await utimes(path, new Date(START), new Date(START));

  await clearAwayAfter(25);

  expect(copiesOf(content)).toBe(0);
});
