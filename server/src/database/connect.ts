import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or an open transaction: a query runs on either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = Database & { $client: pg.Pool };

/** How alike two words must be for `<<%`, the only likeness that an index serves. It can only be given as a setting. */
export const INDEXED_LIKENESS = 0.3;

const STATEMENT_TIMEOUT_MS = 10_000;
const NAMING = { casing: 'snake_case' } as const;

export const databaseOn = (client: pg.PoolClient): Database => drizzle(client, NAMING);

export function connectDatabase(url: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: STATEMENT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    options: `-c pg_trgm.strict_word_similarity_threshold=${INDEXED_LIKENESS}`,
  });
  // Without these listeners a restart of PostgreSQL would end the process. The pool reconnects by itself.
  const logLoss = (err: Error): void => logger.warn({ err }, 'Lost a database connection');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  const db = drizzle(pool, NAMING);
  // Drizzle's own never gives a connection back when `begin` fails, so each restart of PostgreSQL could shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return databaseOn(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}
