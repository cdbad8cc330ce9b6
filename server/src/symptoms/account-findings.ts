import { currentMedicines, type CurrentMedicine } from '@halewise/core/reminders/current-medicines';
import { reminderLog } from '@halewise/core/reminders/reminder';
import { personalFindings, readingsCountFrom, type PersonalFinding } from '@halewise/core/symptoms/personal-findings';
import { earliestDateAt } from '@halewise/core/time/anywhere';
import { healthProfileLog, type Allergy } from '@halewise/core/users/health-profile';
import { vitalLog } from '@halewise/core/vitals/reading';
import type { Database } from '../database/connect';
import { allergyRisks } from '../drugs/checks/allergy-findings';
import { currentDirectory } from '../drugs/directory/current';
import { actingNamesOf } from '../drugs/directory/directory';
import { resolveName } from '../drugs/directory/resolve-name';
import { readEntries } from '../logs/read';
import { shortLogsReader } from '../logs/short-logs';
import { readMaternityStatus } from '../pregnancy/status';
import { vocabulary } from './vocabulary/vocabulary';

const readHealthLogs = shortLogsReader('logs_behind_symptom_checks', [healthProfileLog, reminderLog]);

async function medicineFindings(db: Database, medicines: CurrentMedicine[]): Promise<PersonalFinding[]> {
  if (medicines.length === 0) return [];
  const directory = await currentDirectory(db);
  const taken = medicines.map(({ drugId, name }) => {
    const drug = directory.byId.get(drugId ?? '') ?? resolveName(directory, name);
    return { name, ingredients: drug ? actingNamesOf(drug) : [] };
  });

  return [...vocabulary().values()].flatMap(({ id, implies, medicines: group }) => {
    const inGroup = taken.filter(({ ingredients }) => ingredients.some((ingredient) => group?.has(ingredient)));
    return inGroup.length > 0 ? { id, implies, detail: inGroup.map(({ name }) => name).join(', ') } : [];
  });
}

async function allergyFindings(db: Database, allergies: Allergy[]): Promise<PersonalFinding[]> {
  if (allergies.length === 0) return [];
  const directory = await currentDirectory(db);
  const risks = allergies.flatMap((allergy) => allergyRisks(directory, allergy));

  return [...vocabulary().values()].flatMap(({ id, implies, allergen }) => {
    const risk = allergen && risks.find(({ members }) => members.has(allergen));
    return risk ? { id, implies, detail: risk.allergy } : [];
  });
}

/** The owner's pregnancy or recent birth, last day's readings, long-term conditions, medicines and allergies. */
export async function readAccountFindings(db: Database, ownerId: string, now: Date): Promise<PersonalFinding[]> {
  const [maternity, readings, entriesOf] = await Promise.all([
    readMaternityStatus(db, ownerId, now.toISOString().slice(0, 10)),
    readEntries(db, ownerId, vitalLog, readingsCountFrom(now)),
    readHealthLogs(db, ownerId),
  ]);
  const profiles = entriesOf(healthProfileLog);
  const allergies = profiles.flatMap((profile) => profile.allergies);
  return [
    ...personalFindings({ maternity, readings, profiles }, now),
    ...(await medicineFindings(db, currentMedicines(entriesOf(reminderLog), earliestDateAt(now)))),
    ...(await allergyFindings(db, allergies)),
  ];
}
