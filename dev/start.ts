import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, databaseUrl } from './database';
import { startDemoCrew } from './demo-crew';
import { spawnExpo } from './expo';
import { LOGINS, TEST_CODE, TEST_DOMAIN } from './logins';
import { freePort } from './ports';
import { runScript } from './run-script';
import { startDevServer, terminalMailer } from './server';

/** This machine's address as a phone on the same network sees it. */
function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function welcome(addresses: { preview: string; api: string; bundler: string }): string {
  const logins = Object.values(LOGINS).map(({ email, about }) => `    ${email.padEnd(24)}${about}`);
  return [
    '\nHalewise is running. Ctrl-C stops it.\n',
    `  Preview          ${addresses.preview}   (the first load takes a minute)`,
    `  API              ${addresses.api}`,
    `  Phone's bundler  ${addresses.bundler}`,
    `\n  Sign in with the code ${TEST_CODE}, as a new patient at any address @${TEST_DOMAIN}, or as:\n`,
    ...logins,
    '',
  ].join('\n');
}

runScript(async () => {
  const [apiPort, bundlerPort, previewPort] = [
    await freePort('API_PORT'),
    await freePort('BUNDLER_PORT'),
    await freePort('PREVIEW_PORT'),
  ];
  await createDatabaseIfMissing();
  const server = await startDevServer({
    databaseUrl: databaseUrl(),
    filesDir: join(__dirname, '.data/files'),
    host: '0.0.0.0',
    port: apiPort,
    mailer: terminalMailer,
  });
  const stopDemoCrew = startDemoCrew(server.parts);

  const api = `http://${lanAddress()}:${apiPort}`;
  const bundlers = [
    spawnExpo(['start', '--dev-client', '--port', String(bundlerPort)], { EXPO_PUBLIC_API_URL: api }),
    spawnExpo(['start', 'dev/preview', '--port', String(previewPort)], {
      EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
    }),
  ];
  console.log(
    welcome({ preview: `http://localhost:${previewPort}`, api, bundler: `http://${lanAddress()}:${bundlerPort}` }),
  );

  await new Promise((stop) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
    for (const bundler of bundlers) bundler.on('exit', stop);
  });
  for (const bundler of bundlers) bundler.kill();
  stopDemoCrew();
  await server.stop();
});
