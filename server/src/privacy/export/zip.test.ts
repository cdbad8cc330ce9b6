import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { textEntry, zipOf } from './zip';

test('a failure half-way breaks the download, so that no short zip passes for a whole one', async () => {
  async function* failing() {
    yield 'the first page';
    throw new Error('The database went away');
  }

  await expect(buffer(zipOf([textEntry('a.txt', failing())]))).rejects.toThrow('The database went away');
});

test('when the reader goes away, the file being read is closed', async () => {
  const endless = new Readable({ read: (size) => endless.push(randomBytes(size)) });
  const zip = zipOf([{ path: 'a.pdf', content: endless, compressionLevel: 0 }]);
  await once(zip, 'readable');

  zip.destroy();

  await expect.poll(() => endless.destroyed).toBe(true);
});
