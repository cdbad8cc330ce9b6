import DataLoader from 'dataloader';
import type { Database } from './connect';
import { prepared } from './prepared';

/** A prepared query for the rows of several keys. Each row names the key that it belongs to. */
interface KeyedQuery<Row> {
  execute(values: { keys: readonly string[] }): Promise<Row[]>;
}

/** Finds the rows of one key. Requests that arrive together share a trip to the database; nothing is remembered. */
export function sharedLookup<Row extends { key: string }>(
  build: (db: Database) => KeyedQuery<Row>,
): (db: Database, key: string) => Promise<Row[]> {
  const loaderOn = prepared((db) => {
    const query = build(db);
    async function rowsOfEach(keys: readonly string[]): Promise<Row[][]> {
      const rows = await query.execute({ keys });
      return keys.map((key) => rows.filter((row) => row.key === key));
    }
    return new DataLoader(rowsOfEach, { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate });
  });
  return (db, key) => loaderOn(db).load(key);
}
