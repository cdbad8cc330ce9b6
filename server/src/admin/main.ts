import { Command } from 'commander';
import { connectDatabase } from '../database/connect';
import type { AdminCommand } from '../feature';
import { features } from '../features';
import { Refusal } from '../http/refusal';
import { createLogger } from '../logger';
import { prepareDatabase } from '../prepare-database';
import { databaseSettings, readSettings, SettingsError } from '../settings';
import { prepareCommand } from './prepare';

async function carryOut(command: AdminCommand, args: string[]): Promise<void> {
  const db = connectDatabase(readSettings(databaseSettings, process.env).DATABASE_URL, createLogger('warn'));
  try {
    await prepareDatabase(db);
    console.log(await command.run(db, args, console.error));
  } finally {
    await db.$client.end();
  }
}

const program = new Command('npm run admin --');
for (const command of [prepareCommand, ...features.flatMap((feature) => feature.commands ?? [])]) {
  const line = program.command(command.usage).description(command.description);
  line.action(() => carryOut(command, line.args));
}

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Refusal || error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
});
