import { naturalId } from '@halewise/core/logs/log';
import { healthProfileLog } from '@halewise/core/users/health-profile';
import { newPatient } from './accounts';
import { openApp, tap, type } from './phone';
import { aReminder } from './reminders';

/** Opens the app for a new patient who takes these medicines every day, under names that they typed. */
export async function openTaking(names, path, profile = {}) {
  const account = await newPatient();
  const id = naturalId(account.user.id, healthProfileLog, 'own');
  await account.api.post('/health-profiles', { id, allergies: [], conditions: [], ...profile });
  await account.api.post('/reminders/batch', { items: names.map((drugName) => aReminder({ drugName })) });
  return openApp({ account, path });
}

export async function findDrug(name) {
  await type('Medicine or brand name', name);
  await tap(name);
}

export async function addToCheck(...names) {
  for (const name of names) {
    await tap('Add a medicine');
    await findDrug(name);
  }
}
