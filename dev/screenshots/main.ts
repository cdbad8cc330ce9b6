import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { chromiumPath } from '../browser/chromium';
import { completeProfile, openPhone, signIn } from '../browser/phone';
import { setStage, type StageAddresses } from '../browser/stage';
import { LOGINS, TEST_DOMAIN } from '../logins';
import { runScript } from '../run-script';
import { capture } from './capture';
import { collectConsoleFaults } from './faults';
import type { Shot } from './shot';

const OUTPUT = join(__dirname, '../../screenshots');

/** The shots whose `file/name` starts with one of the arguments, or all of them. */
async function chosenShots(prefixes: string[]): Promise<Shot[]> {
  const all: Shot[] = [];
  for (const file of await readdir(join(__dirname, 'shots'))) {
    const { shots }: { shots: Shot[] } = await import(`./shots/${file}`);
    all.push(...shots.map((shot) => ({ ...shot, name: `${basename(file, '.ts')}/${shot.name}` })));
  }
  return all.filter(({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)));
}

/** Gives each test login one phone for the whole run, and everyone else a new one for each shot. */
function phoneRack(browser: Browser, stage: StageAddresses, faults: string[]): (who: Shot['as']) => Promise<Page> {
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

runScript(async () => {
  const shots = await chosenShots(process.argv.slice(2));
  const executablePath = chromiumPath();
  const stage = await setStage();
  const browser = await chromium.launch({ executablePath });
  const consoleFaults: string[] = [];
  const phoneOf = phoneRack(browser, stage, consoleFaults);
  try {
    for (const shot of shots) {
      const faults = new Set([
        ...(await shoot(await phoneOf(shot.as), shot, stage.apiUrl)),
        ...consoleFaults.splice(0),
      ]);
      console.log([`${faults.size === 0 ? 'ok    ' : 'FAULTY'} ${shot.name}`, ...faults].join('\n         '));
      if (faults.size > 0) process.exitCode = 1;
    }
  } finally {
    await browser.close();
    await stage.strike();
  }
});
