import { randomCode } from '@halewise/server/auth/one-time-codes';
import { buildServer } from '@halewise/server/build-server';
import { connectDatabase } from '@halewise/server/database/connect';
import { openFileStore } from '@halewise/server/files/file-store';
import type { App } from '@halewise/server/http/app';
import { startWorker } from '@halewise/server/jobs/worker';
import { createLogger } from '@halewise/server/logger';
import type { Mailer } from '@halewise/server/mail/mailer';
import type { ServerParts } from '@halewise/server/parts';
import { prepareDatabase } from '@halewise/server/prepare-database';
import { builtInAnalyser } from '@halewise/server/symptoms/built-in-analyser';
import { seedDemo } from './demo/seed';
import { TEST_CODE, TEST_DOMAIN } from './logins';
import { demoTownTiles } from './town/tiles';

interface DevServerOptions {
  databaseUrl: string;
  filesDir: string;
  host: string;
  port: number;
  mailer: Mailer;
  now?: () => Date;
}

export interface DevServer {
  url: string;
  parts: ServerParts;
  stop(): Promise<void>;
}

export const terminalMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
    return Promise.resolve();
  },
};

/** The preview runs on another port, so the browser asks first. A phone never does. */
function allowPreview(app: App): void {
  app.server.prependListener('request', (_request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-methods', '*');
    response.setHeader('access-control-allow-headers', 'authorization, *');
  });
  app.options('*', { config: { roles: 'anyone' }, schema: { hide: true } }, (_request, reply) =>
    reply.code(204).send(),
  );
}

/** The real server with the dev stand-ins handed in, and the demo seeded. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const logger = createLogger('warn');
  const parts: ServerParts = {
    db: connectDatabase(options.databaseUrl, logger),
    mailer: options.mailer,
    files: await openFileStore(options.filesDir),
    tiles: demoTownTiles(),
    analyser: builtInAnalyser(),
    logger,
    now: options.now ?? (() => new Date()),
    newSignInCode: (email) => (email.endsWith(`@${TEST_DOMAIN}`) ? TEST_CODE : randomCode()),
    authSecret: 'for development only',
    emergencyNumber: '911',
  };
  await prepareDatabase(parts.db);
  await seedDemo(parts);

  const app = await buildServer(parts);
  allowPreview(app);
  const url = await app.listen({ host: options.host, port: options.port });
  const worker = await startWorker(parts);
  return {
    url,
    parts,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await worker.stop();
      await parts.tiles.close();
      await parts.db.$client.end();
    },
  };
}
