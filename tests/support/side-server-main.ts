import { once } from 'node:events';
import { startSession } from '@halewise/server/auth/sessions';
import { seedPeople } from '@/dev/demo/people';
import { runScript } from '@/dev/run-script';
import { startScratchServer } from '@/dev/scratch-server';

const clockShiftMs = Number(process.argv[2]);

runScript(async () => {
  const dismissed = once(process, 'disconnect');
  const { parts, stop, ...details } = await startScratchServer(() => new Date(Date.now() + clockShiftMs));
  const tokens = {};
  for (const [login, user] of Object.entries(await seedPeople(parts))) {
    tokens[login] = await startSession(parts.db, user.id, parts.now());
  }
  if (process.connected) process.send({ ...details, tokens });
  await dismissed;
  await stop();
});
