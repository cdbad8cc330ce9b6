/** Every row of every table of ours, as text by table name. */
export async function dumpTables(db) {
  const { rows: tables } = await db.$client.query(`select tablename from pg_tables where schemaname = 'public'`);
  const dump = {};
  for (const { tablename } of tables) {
    const { rows } = await db.$client.query(`select t::text as line from "${tablename}" t order by 1`);
    dump[tablename] = rows.map(({ line }) => line).join('\n');
  }
  return dump;
}
