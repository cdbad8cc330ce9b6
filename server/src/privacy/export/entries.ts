import type { Paper } from '@halewise/core/privacy/fhir/document-reference';
import type { User } from '@halewise/core/users/user';
import { onClockIn } from '../../facilities/facility-clock';
import type { ServerParts } from '../../parts';
import { fhirBundle } from './fhir-bundle';
import { readHolding } from './holding';
import { jsonList } from './json-list';
import { logsInUse, pagesOf } from './logs';
import { fileEntry, readPapers } from './papers';
import { PERSONAL_HOLDINGS } from './personal-holdings';
import { READ_ME } from './read-me';
import { dosesCsv, vitalsCsv } from './spreadsheets';
import { WORK_HOLDINGS } from './work-holdings';
import { textEntry, type ZipEntry } from './zip';

const jsonEntry = (name: string, data: unknown): ZipEntry =>
  textEntry(`data/${name}.json`, JSON.stringify(data, null, 2));

async function* dataEntries({ db }: ServerParts, user: User): AsyncGenerator<ZipEntry> {
  yield jsonEntry('account', user);
  for (const holding of [...PERSONAL_HOLDINGS, ...WORK_HOLDINGS]) {
    const rows = await readHolding(db, holding, user.id);
    if (rows.length > 0) yield jsonEntry(holding.name, rows);
  }
  for (const log of await logsInUse(db, user.id)) {
    yield textEntry(`data${log.path}.json`, jsonList(pagesOf(db, user.id, log)));
  }
}

function* healthEntries(parts: ServerParts, patient: User, papers: Paper[], timeZone: string): Generator<ZipEntry> {
  const clock = onClockIn(timeZone, parts.now().toISOString());
  yield textEntry('vitals.csv', vitalsCsv(parts.db, patient.id));
  yield textEntry('doses.csv', dosesCsv(parts.db, patient.id, clock));
  yield textEntry('fhir-bundle.json', fhirBundle(parts, { patient, papers, today: clock.date }));
}

/** All that is in a person's export. Their time zone decides which doses count as missed by now. */
export async function* exportEntries(parts: ServerParts, user: User, timeZone: string): AsyncGenerator<ZipEntry> {
  yield textEntry('README.txt', READ_ME);
  yield* dataEntries(parts, user);

  const { papers, files } = await readPapers(parts.db, user.id);
  if (user.role === 'patient') yield* healthEntries(parts, user, papers, timeZone);

  const fileList = files.map(({ key, mime, sizeBytes, path }) => ({ key, mime, sizeBytes, path }));
  if (fileList.length > 0) yield jsonEntry('files', fileList);
  for (const file of files) yield await fileEntry(parts.files, file);
}
