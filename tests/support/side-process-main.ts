import { once } from 'node:events';
import { startSession } from '@halewise/server/auth/sessions';
import { setStage } from '@/dev/browser/stage';
import { seedPeople } from '@/dev/demo/people';
import { runScript } from '@/dev/run-script';
import { startScratchServer } from '@/dev/scratch-server';

const STARTERS = {
  async api() {
    const { url, databaseUrl, filesDir, parts, stop } = await startScratchServer();
    const tokens = {};
    for (const [login, user] of Object.entries(await seedPeople(parts))) {
      tokens[login] = await startSession(parts.db, user.id, parts.now());
    }
    return { apiUrl: url, databaseUrl, filesDir, tokens, stop };
  },
  async stage() {
    const { strike, ...addresses } = await setStage();
    return { ...addresses, stop: strike };
  },
};

runScript(async () => {
  const { stop, ...addresses } = await STARTERS[process.argv[2]]();
  process.send(addresses);
  await once(process, 'disconnect');
  await stop();
});
