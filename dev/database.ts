import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from './setup-error';

const DEFAULT_URL = 'postgres://localhost:5432/halewise';
const MAKE_ROLE = `sudo -u postgres psql -c "create role halewise login createdb password 'halewise'"`;
const USE_ROLE = 'export DATABASE_URL=postgres://halewise:halewise@localhost:5432/halewise';
const START_SERVER = 'sudo service postgresql start    (macOS: brew services start postgresql)';

/** `DATABASE_URL`, or the address of another database on the same server. */
export function databaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (name) url.pathname = name;
  return url.href;
}

function explain(error: unknown): SetupError {
  const { host } = new URL(databaseUrl());
  if (error instanceof Error && 'code' in error && /^E[A-Z_]+$/.test(String(error.code))) {
    return new SetupError(`PostgreSQL does not answer at ${host}. Set DATABASE_URL, or start it:\n\n  ${START_SERVER}`);
  }
  const reason = error instanceof Error ? error.message : String(error);
  return new SetupError(
    `PostgreSQL at ${host} turned us away (${reason}). Make a role and use it:\n\n  ${MAKE_ROLE}\n  ${USE_ROLE}`,
  );
}

async function administer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw explain(error);
  } finally {
    await client.end();
  }
}

export async function checkDatabaseServer(): Promise<void> {
  await administer('select 1');
}

export async function createDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl()).pathname.slice(1));
  const { rowCount } = await administer('select 1 from pg_database where datname = $1', [name]);
  if (rowCount === 0)
    await administer(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** A database for one test run or benchmark, beside the developer's own. */
export async function createScratchDatabase(template = 'template0'): Promise<ScratchDatabase> {
  const name = `halewise_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} encoding 'UTF8' template ${template}`);
  return {
    name,
    url: databaseUrl(name),
    async drop() {
      await administer(`drop database ${name}`);
    },
  };
}
