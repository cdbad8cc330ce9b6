import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/**
 * Starts the real server (`api`), or the server and the preview (`stage`), in a process of their own, out of reach
 * of the test runner's module loader.
 */
export async function startSideProcess(what) {
  const child = fork(join(__dirname, 'side-process-main.ts'), [what], { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exited]);
  if (!addresses?.apiUrl) throw new Error('The server for the tests did not start');
  return {
    ...addresses,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
