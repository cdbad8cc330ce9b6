import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The real server with the demo, in a process of its own, out of reach of the test runner's module loader. */
export async function startSideServer({ clockShiftMs = 0 } = {}) {
  const child = fork(join(__dirname, 'side-server-main.ts'), [String(clockShiftMs)], { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [details] = await Promise.race([once(child, 'message'), exited]);
  if (!details?.url) throw new Error('The server for the tests did not start');
  return {
    ...details,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
