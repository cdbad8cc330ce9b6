import type { Log, LogEntry } from '@halewise/core/logs/log';
import type { CheckUp } from '@halewise/core/pregnancy/check-up';
import { localMoment } from '@halewise/core/time/calendar';
import { saveEntries, type LogHooks } from '@halewise/server/logs/save';
import { checkUpHooks } from '@halewise/server/pregnancy/check-up-vitals';
import type { LoginName } from '../logins';
import { demoId, type Demo } from './demo';

type Told<Entry> = Omit<Entry, 'id' | 'editedAt'>;

/** Each answers with the first entry's id. */
interface StoryWriter {
  write<Entry extends LogEntry>(log: Log<Entry>, entries: Told<Entry>[]): Promise<string>;
  writeCheckUps<Entry extends CheckUp>(log: Log<Entry>, entries: Told<Entry>[]): Promise<string>;
}

export function storyId(login: LoginName, log: Log, place = 0): string {
  return demoId(`${log.kind}/${login}/${place}`);
}

/** Writes a login's pregnancy and baby entries once. Later runs leave them, and any change made to them, alone. */
export function storyWriter({ parts, people, today }: Demo, login: LoginName): StoryWriter {
  const editedAt = localMoment(today, '00:00').toISOString();

  async function write<Entry extends LogEntry>(
    log: Log<Entry>,
    told: Told<Entry>[],
    hooks: LogHooks<Entry> = {},
  ): Promise<string> {
    const entries = told.map((one, place) => log.entry.parse({ ...one, id: storyId(login, log, place), editedAt }));
    await saveEntries(parts.db, people[login].id, log, { entries, createOnlyIds: entries.map(({ id }) => id) }, hooks);
    return storyId(login, log);
  }

  return { write, writeCheckUps: (log, told) => write(log, told, checkUpHooks(log)) };
}
