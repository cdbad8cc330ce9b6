import { Readable } from 'node:stream';
import { addDays, localMoment } from '@halewise/core/time/calendar';
import { onlyRow } from '@halewise/server/database/errors';
import { facilities } from '@halewise/server/facilities/tables';
import { storeUpload } from '@halewise/server/files/upload';
import { inboxNotices } from '@halewise/server/inbox/tables';
import { handOverFile } from '@halewise/server/records/publish';
import { hospitalRecords, recordAccesses } from '@halewise/server/records/tables';
import { eq } from 'drizzle-orm';
import { demoId, type Demo } from './demo';
import { seedDocuments } from './records/documents';
import { printSheets } from './records/letterhead';
import { CURRENCY, PAPERS, totalOf, type Invoice, type LabReport } from './records/papers';
import { sheetsOf } from './records/sheets';

const UNOPENED_DAYS = 2;

async function seedRecord({ parts, people, today }: Demo, paper: LabReport | Invoice): Promise<void> {
  const { db } = parts;
  const { login, facilityId, type, title, daysAgo } = paper;
  const id = demoId(`record/${login}/${title}`);
  if ((await db.$count(hospitalRecords, eq(hospitalRecords.id, id))) > 0) return;

  const issuedAt = addDays(today, -daysAgo);
  const facility = onlyRow(await db.select().from(facilities).where(eq(facilities.id, facilityId)));
  const pdf = await printSheets({ facility, patient: people[login], title, date: issuedAt }, sheetsOf(paper));
  const { key: fileKey } = await storeUpload(parts, people.staff.id, demoId(`${id}/file`), Readable.from([pdf]));
  await handOverFile(db, people.staff, fileKey);

  const parties = { patientId: people[login].id, facilityId };
  const at = localMoment(issuedAt, type === 'invoice' ? '16:40' : '11:15').toISOString();
  const isNew = daysAgo <= UNOPENED_DAYS;
  const payment = paper.type === 'invoice' ? { amount: totalOf(paper), currency: CURRENCY, paid: paper.paid } : {};
  await db.insert(recordAccesses).values({ ...parties, kind: 'look_up', at });
  await db
    .insert(hospitalRecords)
    .values({ id, ...parties, type, title, issuedAt, fileKey, isNew, publishedAt: at, ...payment });
  await db
    .insert(inboxNotices)
    .values({ ...parties, kind: 'record_published', subjectId: id, about: title, at, isRead: !isNew });
}

export async function seedRecords(demo: Demo): Promise<void> {
  await Promise.all([seedDocuments(demo), ...PAPERS.map((paper) => seedRecord(demo, paper))]);
}
