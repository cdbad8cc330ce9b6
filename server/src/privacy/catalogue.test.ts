import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';
import { PERSONAL_HOLDINGS } from './export/personal-holdings';
import { WORK_HOLDINGS } from './export/work-holdings';

const { db } = await startTestServer();

const { rows: columns } = await db.$client.query(`
  select relname || '.' || attname as name, atttypid::regtype::text as type,
    confrelid::regclass::text as "refersTo", confdeltype as "onDelete"
  from pg_attribute
  join pg_class on pg_class.oid = attrelid
  left join pg_constraint on conrelid = attrelid and contype = 'f' and attnum = any(conkey)
  where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped`);

const userColumns = columns.filter(({ refersTo }) => refersTo === 'users');

const EXPORTED = [
  'log_entries.owner_id',
  'files.owner_id',
  ...[...PERSONAL_HOLDINGS, ...WORK_HOLDINGS].map(
    ({ person }) => `${getTableName(person.table)}.${toSnakeCase(person.name)}`,
  ),
];

/** Rows that outlive an account, because others rely on them. Every other row must go with it. */
const UNLINKED = [
  'ambulance_requests.crew_id',
  'applications.applicant_id',
  'drug_corrections.editor_id',
  'hospital_records.patient_id',
  'hospital_records.published_by',
  'hospital_records.withdrawn_by',
  'interaction_edits.editor_id',
  'moderator_log.moderator_id',
  'record_accesses.staff_id',
  'slots.held_by',
  'toilets.added_by',
];

const [CASCADE, SET_NULL] = ['c', 'n'];

test('the catalogue shows the columns that refer to a user', () => {
  expect(userColumns.map(({ name }) => name)).toEqual(expect.arrayContaining([...EXPORTED, ...UNLINKED]));
});

test.each(userColumns)('$name is covered by the export', ({ name }) => {
  expect(EXPORTED).toContain(name);
});

test.each(userColumns.filter(({ name }) => !UNLINKED.includes(name)))(
  '$name is deleted with its user',
  ({ onDelete }) => {
    expect(onDelete).toBe(CASCADE);
  },
);

test.each(userColumns.filter(({ name }) => UNLINKED.includes(name)))(
  '$name is unlinked from a deleted user',
  ({ onDelete }) => {
    expect(onDelete).toBe(SET_NULL);
  },
);

test("no id without a foreign key is a user's", () => {
  const looseIds = columns.filter(({ name, type, refersTo }) => type === 'uuid' && !refersTo && !name.endsWith('.id'));

  expect(looseIds.map(({ name }) => name).sort()).toEqual([
    'drug_directory_state.revision',
    'files.document_id',
    'files.key',
    'files.stored_as',
    'inbox_notices.subject_id',
    'log_counters.epoch',
    'log_entries.parent_id',
    'reviews.target_id',
  ]);
});
