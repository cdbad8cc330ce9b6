import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { access, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SIGNATURE_BYTES } from '@halewise/core/files/content';

/** A file that has arrived whole. It is thrown away unless `keep` is called. */
export interface Arrival {
  name: string;
  sizeBytes: number;
  firstBytes: Uint8Array;
  keep(): Promise<void>;
}

export interface FileStore {
  receive<Result>(content: Readable, decide: (arrival: Arrival) => Promise<Result>): Promise<Result>;
  read(name: string): Promise<Readable>;
  remove(name: string): Promise<void>;
  /** Removes what a process was still receiving when it died. */
  removeUnfinished(before: Date): Promise<void>;
}

/** Until its directory is flushed, a power cut can undo a file's renaming. */
async function flushNames(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function openFileStore(directory: string): Promise<FileStore> {
  const incoming = join(directory, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });

  return {
    async receive(content, decide) {
      const name = randomUUID();
      const path = join(incoming, name);
      try {
        await writeFile(path, content, { mode: 0o600, flush: true });
        return await decide({
          name,
          sizeBytes: (await stat(path)).size,
          firstBytes: await buffer((await open(path)).createReadStream({ end: SIGNATURE_BYTES })),
          keep: () => rename(path, join(directory, name)).then(() => flushNames(directory)),
        });
      } finally {
        await rm(path, { force: true });
      }
    },
    read: async (name) => (await open(join(directory, name))).createReadStream(),
    async remove(name) {
      await rm(join(directory, name), { force: true });
      // A file also seems to be gone while its volume is not mounted.
      await access(incoming);
    },
    async removeUnfinished(before) {
      for (const name of await readdir(incoming)) {
        const path = join(incoming, name);
        // An upload may finish between the listing and this look.
        const found = statSync(path, { throwIfNoEntry: false });
        if (found && found.mtime < before) await rm(path, { force: true });
      }
    },
  };
}
