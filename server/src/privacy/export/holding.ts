import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';

/** The rows of one table that refer to a person, and what of them goes into that person's export. */
export interface Holding {
  /** Names the JSON file. */
  name: string;
  person: PgColumn;
  fields: Record<string, PgColumn | SQL>;
}

type ColumnName<Table extends PgTable> = keyof Table['_']['columns'];

/** For a row that is the person's own, so that a column added later is exported too. */
export function allBut<Table extends PgTable>(table: Table, ...left: ColumnName<Table>[]): Holding['fields'] {
  return Object.fromEntries(Object.entries(getTableColumns(table)).filter(([name]) => !left.includes(name)));
}

/** For a row that is about someone else, so that a column added later stays out. */
export function only<Table extends PgTable>(table: Table, ...kept: ColumnName<Table>[]): Holding['fields'] {
  return Object.fromEntries(Object.entries(getTableColumns(table)).filter(([name]) => kept.includes(name)));
}

/** The name of a facility, a doctor or a toilet: its id means nothing outside Halewise. */
export function nameIn(table: PgTable & Record<'id' | 'name', PgColumn>, id: PgColumn | SQL): SQL {
  return sql`(select name from ${table} where ${eq(table.id, id)})`;
}

export function readHolding(db: Database, { person, fields }: Holding, userId: string): Promise<unknown[]> {
  return db.select(fields).from(person.table).where(eq(person, userId));
}
