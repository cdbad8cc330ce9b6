import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { AdminCommand } from '../feature';

const ADMIN_ENTRY = fileURLToPath(new URL('./main.ts', import.meta.url));

/** Every command prepares the database first. This one does nothing more. */
export const prepareCommand: AdminCommand = {
  usage: 'prepare',
  description: 'Migrate the database and load the bundled data, as the server does when it starts',
  run: async () => 'The database is ready.',
};

/** V8 tunes its heap to the first work that it sees. A server that had migrated would hold twice the memory for good. */
export async function prepareInOwnProcess(): Promise<void> {
  await promisify(execFile)(process.execPath, [...process.execArgv, ADMIN_ENTRY, prepareCommand.usage]);
}
