import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './setup-error';

const DEFAULT_PORTS = { API_PORT: 4000, BUNDLER_PORT: 8081, PREVIEW_PORT: 8082 };

/** The port that a setting names, or its default. Throws when something else is listening there. */
export async function freePort(setting: keyof typeof DEFAULT_PORTS): Promise<number> {
  const settings: Record<string, string | undefined> = process.env;
  const port = Number(settings[setting] || DEFAULT_PORTS[setting]);
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is taken. Stop what uses it, or choose another:\n\n  ${setting}=${port + 10} npm run dev`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}
