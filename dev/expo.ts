import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

// With these the Expo CLI needs no network, account or answer to a prompt.
const QUIET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

export function spawnExpo(
  args: string[],
  env: Record<string, string> = {},
  output: 'inherit' | 'ignore' = 'inherit',
): ChildProcess {
  const stdio: StdioOptions = ['ignore', output, 'inherit'];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...QUIET, ...env },
    stdio,
  });
}

export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, env, 'ignore'), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
