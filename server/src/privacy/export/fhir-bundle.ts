import { babyLog } from '@halewise/core/baby/baby';
import { growthLog } from '@halewise/core/baby/growth-entry';
import { temperatureLog } from '@halewise/core/baby/temperature';
import { vaccinationLog } from '@halewise/core/baby/vaccination';
import { documentReference, type Paper } from '@halewise/core/privacy/fhir/document-reference';
import { immunizations } from '@halewise/core/privacy/fhir/immunizations';
import { medicationStatement } from '@halewise/core/privacy/fhir/medication-statement';
import {
  babyTemperatureObservation,
  growthObservations,
  readingObservation,
} from '@halewise/core/privacy/fhir/observations';
import { allergyResources, patientResource } from '@halewise/core/privacy/fhir/people';
import { bundleEntry, type Resource } from '@halewise/core/privacy/fhir/resource';
import { reminderLog } from '@halewise/core/reminders/reminder';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { healthProfileLog } from '@halewise/core/users/health-profile';
import type { User } from '@halewise/core/users/user';
import { vitalLog } from '@halewise/core/vitals/reading';
import type { Database } from '../../database/connect';
import { readEntries } from '../../logs/read';
import type { ServerParts } from '../../parts';
import { jsonList } from './json-list';
import { pagesOf } from './logs';

interface Subject {
  patient: User;
  papers: Paper[];
  today: CalendarDate;
}

async function ownResources(db: Database, { patient, papers, today }: Subject): Promise<Resource[]> {
  const profiles = await readEntries(db, patient.id, healthProfileLog);
  const reminders = await readEntries(db, patient.id, reminderLog);
  return [
    patientResource(patient),
    ...profiles.flatMap((profile) => allergyResources(patient.id, profile)),
    ...reminders.map((reminder) => medicationStatement(patient.id, reminder, today)),
    ...papers.map((paper) => documentReference(patient.id, paper)),
  ];
}

async function babyResources(db: Database, { patient, today }: Subject): Promise<Resource[]> {
  const babies = await readEntries(db, patient.id, babyLog);
  const vaccinations = await readEntries(db, patient.id, vaccinationLog);
  const growthEntries = await readEntries(db, patient.id, growthLog);
  const temperatures = await readEntries(db, patient.id, temperatureLog);
  return [
    ...babies.map(patientResource),
    ...babies.flatMap((baby) => immunizations(baby, { vaccinations, growthEntries }, today)),
    ...growthEntries.flatMap(growthObservations),
    ...temperatures.map(babyTemperatureObservation),
  ];
}

async function* entryPages(db: Database, subject: Subject): AsyncGenerator<object[]> {
  const { id } = subject.patient;
  yield (await ownResources(db, subject)).map(bundleEntry);
  yield (await babyResources(db, subject)).map(bundleEntry);
  for await (const readings of pagesOf(db, id, vitalLog)) {
    yield readings.map((reading) => bundleEntry(readingObservation(id, reading)));
  }
}

/** The text of one FHIR R4 bundle, in pieces. */
export async function* fhirBundle({ db, now }: ServerParts, subject: Subject): AsyncGenerator<string> {
  yield `{"resourceType":"Bundle","type":"collection","timestamp":"${now().toISOString()}","entry":`;
  yield* jsonList(entryPages(db, subject));
  yield '}';
}
