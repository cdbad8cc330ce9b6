import { readFileSync } from 'node:fs';
import closeWithGrace from 'close-with-grace';
import { prepareInOwnProcess } from './admin/prepare';
import { randomCode } from './auth/one-time-codes';
import { buildServer } from './build-server';
import { connectDatabase } from './database/connect';
import { openFileStore } from './files/file-store';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { smtpMailer } from './mail/mailer';
import type { ServerParts } from './parts';
import { readSettings, serverSettings, SettingsError } from './settings';
import { builtInAnalyser } from './symptoms/built-in-analyser';
import { openTileArchive } from './tiles/tile-archive';

const SHUTDOWN_GRACE_MS = 20_000;

async function serve(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = settings;
  const https = certFile && keyFile ? { cert: readFileSync(certFile), key: readFileSync(keyFile) } : undefined;
  const logger = createLogger(settings.LOG_LEVEL);
  const parts: ServerParts = {
    db: connectDatabase(settings.DATABASE_URL, logger),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    files: await openFileStore(settings.FILES_DIR),
    tiles: await openTileArchive(settings.TILES_FILE, logger),
    analyser: builtInAnalyser(),
    logger,
    now: () => new Date(),
    newSignInCode: randomCode,
    authSecret: settings.AUTH_SECRET,
    emergencyNumber: settings.EMERGENCY_NUMBER,
  };

  await prepareInOwnProcess();
  const app = await buildServer(parts, { https, trustProxy: settings.TRUST_PROXY });
  const worker = await startWorker(parts);

  // graphile-worker leaves a rejection unhandled when a job ends while PostgreSQL is away. That job runs again later.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'Work in the background failed'));
  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger, skip: ['unhandledRejection'] }, async ({ err }) => {
    if (err) logger.error({ err }, 'Stopping after an unexpected error');
    await app.close();
    await worker.stop();
    await parts.tiles.close();
    await parts.db.$client.end();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

serve().catch((error: unknown) => {
  console.error('Halewise could not start.', error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
