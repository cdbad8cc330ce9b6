import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { databaseOn, type DatabasePool } from './database/connect';
import { features } from './features';

const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
const START_LOCK = 4_810_001;

/** Migrates and loads the bundled data. Processes that start together take turns. */
export async function prepareDatabase({ $client: pool }: DatabasePool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('set statement_timeout = 0');
    await client.query('select pg_advisory_lock($1)', [START_LOCK]);
    const db = databaseOn(client);
    await migrate(db, { migrationsFolder });
    await runMigrations({ pgPool: pool });
    for (const feature of features) await feature.loadBundledData?.(db);
  } finally {
    // Closing the connection frees the lock and discards the lifted timeout.
    client.release(true);
  }
}
