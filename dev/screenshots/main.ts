import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { chromiumPath } from '../browser/chromium';
import { completeProfile, openPhone, signIn } from '../browser/phone';
import { servePreview, type Stage } from '../browser/stage';
import { LOGINS, TEST_DOMAIN } from '../logins';
import { runScript } from '../run-script';
import { startScratchServer } from '../scratch-server';
import { SetupError } from '../setup-error';
import { capture } from './capture';
import { collectConsoleFaults } from './faults';
import type { Shot } from './shot';

const OUTPUT = join(__dirname, '../../screenshots');
// Each has a server with a pool of 16, while PostgreSQL allows 100 connections.
const SIDE_BY_SIDE = Math.min(4, availableParallelism());

/** For each file, the shots whose `file/name` starts with one of the arguments, or all of them. */
async function chosenShots(prefixes: string[]): Promise<Shot[][]> {
  const isChosen = ({ name }: Shot): boolean =>
    prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix));
  const files: Shot[][] = [];
  for (const file of await readdir(join(__dirname, 'shots'))) {
    const { shots }: { shots: Shot[] } = await import(`./shots/${file}`);
    files.push(shots.map((shot) => ({ ...shot, name: `${basename(file, '.ts')}/${shot.name}` })).filter(isChosen));
  }
  return files;
}

/** Lists of about equal length, to take side by side. A file stays whole, because its shots may build on each other. */
function shareOut(files: Shot[][]): Shot[][] {
  const shares = Array.from({ length: SIDE_BY_SIDE }, (): Shot[] => []);
  for (const shots of files.toSorted((one, other) => other.length - one.length)) {
    const shortest = shares.reduce((one, other) => (other.length < one.length ? other : one));
    shortest.push(...shots);
  }
  return shares.filter((shots) => shots.length > 0);
}

/** Gives each test login one phone for the whole run, and everyone else a new one for each shot. */
function phoneRack(browser: Browser, stage: Stage, faults: string[]): (who: Shot['as']) => Promise<Page> {
  const signedIn = new Map<string, Page>();
  return async (who) => {
    const known = signedIn.get(who);
    if (known) return known;
    const page = await openPhone(browser, stage);
    page.setDefaultTimeout(20_000);
    collectConsoleFaults(page, faults);
    if (who === 'stranger') return page;
    const isNew = who === 'newcomer' || who === 'new patient';
    await signIn(page, isNew ? `${randomUUID().slice(0, 8)}@${TEST_DOMAIN}` : LOGINS[who].email);
    if (who === 'new patient') await completeProfile(page);
    // The shot reloads the page, which must not cut the first writes short.
    await page.waitForTimeout(1000);
    if (!isNew) signedIn.set(who, page);
    return page;
  };
}

async function shoot(page: Page, shot: Shot, apiUrl: string): Promise<string[]> {
  const pathStem = join(OUTPUT, shot.name);
  try {
    await page.goto(shot.path);
    await page.getByRole('button').first().waitFor();
    await shot.act?.(page, apiUrl);
    return await capture(page, pathStem);
  } catch (error) {
    await page.screenshot({ path: `${pathStem}.failed.png` });
    return [String(error)];
  } finally {
    await page.goto('about:blank');
    await page.unrouteAll();
    await page.context().setOffline(false);
  }
}

/** Takes shots one after another, on a server with a demo of their own. */
async function shootInTurn(shots: Shot[], browser: Browser, previewUrl: string): Promise<void> {
  const server = await startScratchServer();
  const consoleFaults: string[] = [];
  const phoneOf = phoneRack(browser, { previewUrl, apiUrl: server.url }, consoleFaults);
  try {
    for (const shot of shots) {
      const faults = new Set([...(await shoot(await phoneOf(shot.as), shot, server.url)), ...consoleFaults.splice(0)]);
      console.log([`${faults.size === 0 ? 'ok    ' : 'FAULTY'} ${shot.name}`, ...faults].join('\n         '));
      if (faults.size > 0) process.exitCode = 1;
    }
  } finally {
    await server.stop();
  }
}

runScript(async () => {
  const shares = shareOut(await chosenShots(process.argv.slice(2)));
  if (shares.length === 0) throw new SetupError('No shot starts like that. Give a file or a shot, such as vitals/add.');
  const executablePath = chromiumPath();
  const preview = await servePreview();
  const browser = await chromium.launch({ executablePath });
  // Every share is left to finish, so that each drops its database.
  const results = await Promise.allSettled(shares.map((shots) => shootInTurn(shots, browser, preview.url)));
  await browser.close();
  preview.stop();
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
});
