import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<{ exitCode: number | null }>;
}

const LOCAL_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  TRUST_PROXY: '127.0.0.1',
  MAIL_FROM: 'halewise@example.org',
  AUTH_SECRET: 'a secret for tests and benchmarks only',
};

/** The production entry in a process of its own, on a free port. Run it from the repository's root. */
export async function startServerProcess(
  settings: { DATABASE_URL: string; FILES_DIR: string; SMTP_URL: string } & Record<string, string>,
  onLogLine?: (line: string) => void,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'server/src/main.ts'], {
    env: { ...process.env, ...LOCAL_SETTINGS, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start')));
    createInterface({ input: child.stdout }).on('line', (line) => {
      onLogLine?.(line);
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  return {
    url,
    pid: child.pid ?? 0,
    async stop(signal) {
      child.kill(signal);
      await exited;
      return { exitCode: child.exitCode };
    },
  };
}
