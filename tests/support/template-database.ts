import { connectDatabase } from '@halewise/server/database/connect';
import { createLogger } from '@halewise/server/logger';
import { prepareDatabase } from '@halewise/server/prepare-database';
import { createScratchDatabase } from '@/dev/database';

/** Prepares one database for the run. Each test file works in a copy of it. */
export default async function setUp(project) {
  const template = await createScratchDatabase();
  const db = connectDatabase(template.url, createLogger('error'));
  await prepareDatabase(db);
  await db.$client.end();
  project.provide('templateDatabase', template.name);
  return () => template.drop();
}
