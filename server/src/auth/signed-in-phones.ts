import { idParams, noContent } from '@halewise/core/contracts/fields';
import { pageOf } from '@halewise/core/contracts/page';
import { signedInPhone, type SignedInPhone } from '@halewise/core/privacy/signed-in-phone';
import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { App } from '../http/app';
import { notFound } from '../http/refusal';
import type { ServerParts } from '../parts';
import { revokeSessions } from './sessions';
import { sessions } from './tables';

function phonesOf(db: Database, userId: string, currentId: string): Promise<SignedInPhone[]> {
  const { id, phoneName, createdAt, lastUsedAt } = sessions;
  const isCurrent = sql<boolean>`${id} = ${currentId}`;
  return db
    .select({ id, phoneName, createdAt, lastUsedAt, isCurrent })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(isCurrent), desc(lastUsedAt));
}

export function signedInPhoneRoutes(app: App, { db, now }: ServerParts): void {
  app.get(
    '/me/phones',
    { config: { roles: 'signed-in' }, schema: { response: { 200: pageOf(signedInPhone) } } },
    async ({ user, sessionId }) => ({ items: await phonesOf(db, user.id, sessionId), nextCursor: null }),
  );

  app.delete(
    '/me/phones/:id',
    { config: { roles: 'signed-in' }, schema: { params: idParams, response: { 204: noContent } } },
    async ({ user, params }, reply) => {
      const isTheirs = sql`${sessions.id} = ${params.id} and ${sessions.userId} = ${user.id}`;
      if ((await revokeSessions(db, isTheirs, now())) === 0) throw notFound('phone');
      return reply.code(204).send();
    },
  );
}
