import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo';
import { runScript } from './run-script';

const MAX_MEGABYTES = 11;
const NOT_FOR_PHONES = /^\/?(dev|tests|bench|server)\//;

/** Exports one platform's release bundle, and fails if it is too large or holds a file that must not ship. */
async function checkExport(platform: string): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'halewise-export-'));
  // Hermes has no compiler for Linux on Arm.
  const format = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', folder, ...format], {
    EXPO_PUBLIC_API_URL: 'https://api.example.org',
  });

  let bytes = 0;
  const sources: string[] = [];
  for (const name of await readdir(folder, { recursive: true })) {
    const file = await stat(join(folder, name));
    if (name.endsWith('.map')) sources.push(...JSON.parse(await readFile(join(folder, name), 'utf8')).sources);
    else if (file.isFile()) bytes += file.size;
  }
  await rm(folder, { recursive: true });

  const megabytes = bytes / 1e6;
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  console.log(`${platform}: ${megabytes.toFixed(2)} MB with assets, from ${sources.length} modules`);
  if (!sources.includes('/index.tsx')) throw new Error('The source map does not list our files as expected');
  if (strays.length > 0) throw new Error(`These files must not ship: ${strays.join(', ')}`);
  if (megabytes >= MAX_MEGABYTES) throw new Error(`The ${platform} export must stay under ${MAX_MEGABYTES} MB`);
}

runScript(async () => {
  await checkExport('ios');
  await checkExport('android');
});
