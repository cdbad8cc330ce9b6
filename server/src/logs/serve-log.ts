import { idParams, noContent } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import { MAX_BATCH_SIZE, type Log, type LogEntry } from '@halewise/core/logs/log';
import type { User } from '@halewise/core/users/user';
import { z } from 'zod';
import type { Callers } from '../auth/access';
import type { Database } from '../database/connect';
import type { App } from '../http/app';
import { invalid, notFound, Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { pageOfEntryTexts, sendPage } from './page';
import { findEntries, pageOfEntries } from './read';
import { deleteEntry, saveEntries, type LogHooks, type Sent } from './save';
import { sentContract } from './sent-contract';

export interface LogOptions<Entry extends LogEntry, Filled extends keyof Entry> extends LogHooks<Entry> {
  /** Fields that a caller may leave out, and how the server works them out. */
  fills?: { fields: Filled[]; fill(owner: User, sent: Sent<Entry, Filled>[]): Promise<Sent<Entry>[]> | Sent<Entry>[] };
  /** For entries that repeat what another log holds: brings that up to date before they are given out. */
  afterRead?(db: Database, ownerId: string, stored: Entry[]): Promise<Entry[]>;
}

const config: { roles: Callers } = { roles: ['patient'] };

/** Gives a log its routes: list, read, save, save many, replace and delete. */
export function serveLog<Entry extends LogEntry, Filled extends keyof Entry & string = never>(
  app: App,
  { db, now }: ServerParts,
  log: Log<Entry>,
  options: LogOptions<Entry, Filled> = {},
): void {
  const entry: z.ZodType<LogEntry> = log.entry;
  const sentEntry = sentContract(log, options.fills?.fields ?? []);
  const sentBatch = z.object({ items: z.array(sentEntry).max(MAX_BATCH_SIZE, `Send ${MAX_BATCH_SIZE} at most.`) });
  // Fastify checks the body with `sentEntry`, but cannot name the type of a generic contract.
  const sentIn = ({ body }: { body: unknown }): Sent<Entry, Filled> => body as Sent<Entry, Filled>;

  async function saveMany(owner: User, sent: Sent<Entry, Filled>[]): Promise<LogEntry[]> {
    const filled = options.fills ? await options.fills.fill(owner, sent) : sent;
    const receivedAt = now().toISOString();
    // With its filled fields and a time of edit, what was sent is a whole entry.
    const entries = filled.map((one): LogEntry => ({ ...one, editedAt: one.editedAt ?? receivedAt })) as Entry[];
    const createOnlyIds = sent.filter(({ editedAt }) => !editedAt).map(({ id }) => id);
    return saveEntries(db, owner.id, log, { entries, createOnlyIds }, options);
  }

  async function saveOne(owner: User, sent: Sent<Entry, Filled>): Promise<LogEntry> {
    const [saved] = await saveMany(owner, [sent]);
    if (!saved) throw new Refusal(410, 'deleted', 'That entry has been deleted.');
    return saved;
  }

  app.get(
    log.path,
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(entry) } } },
    async ({ user, query }, reply) => {
      if (!options.afterRead) return sendPage(reply, await pageOfEntryTexts(db, user.id, log, query));
      const { items, nextCursor } = await pageOfEntries(db, user.id, log, query);
      await reply.send({ items: await options.afterRead(db, user.id, items), nextCursor });
    },
  );

  app.get(`${log.path}/:id`, { config, schema: { params: idParams, response: { 200: entry } } }, async (request) => {
    const found = (await findEntries(db, request.user.id, log, [request.params.id])).get(request.params.id);
    if (!found) throw notFound('entry');
    const [current = found] = (await options.afterRead?.(db, request.user.id, [found])) ?? [];
    return current;
  });

  app.post(log.path, { config, schema: { body: sentEntry, response: { 200: entry } } }, (request) =>
    saveOne(request.user, sentIn(request)),
  );

  app.post(
    `${log.path}/batch`,
    { config, schema: { body: sentBatch, response: { 200: z.object({ items: z.array(entry) }) } } },
    async (request) => ({ items: await saveMany(request.user, request.body.items) }),
  );

  app.put(
    `${log.path}/:id`,
    { config, schema: { params: idParams, body: sentEntry, response: { 200: entry } } },
    (request) => {
      const sent = sentIn(request);
      if (sent.id !== request.params.id) throw invalid({ id: 'The id in the body must match the one in the address.' });
      return saveOne(request.user, { editedAt: now().toISOString(), ...sent });
    },
  );

  app.delete(
    `${log.path}/:id`,
    { config, schema: { params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      await deleteEntry(db, request.user.id, log, request.params.id, options);
      return reply.code(204).send();
    },
  );
}
