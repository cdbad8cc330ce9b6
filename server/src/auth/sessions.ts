import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@halewise/core/time/durations';
import { SIGNED_OUT_CODE } from '@halewise/core/users/sign-in';
import type { User } from '@halewise/core/users/user';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { sharedLookup } from '../database/shared-lookup';
import { Refusal } from '../http/refusal';
import { users } from '../users/tables';
import { revokedTokens, sessions } from './tables';

export const MAX_IDLE_MS = 90 * DAY_MS;
// Noting each use would turn every read into a write.
const NOTE_USE_AFTER_MS = HOUR_MS;

const hashToken = (token: string): string => hash('sha256', token);
const signInNeeded = (): Refusal => new Refusal(401, 'sign_in_needed', 'Please sign in again.');

const sessionByToken = sharedLookup((db) =>
  db
    .select({ key: sessions.tokenHash, sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('keys')})`)
    .prepare('sessions_by_token'),
);

export async function startSession(db: Database, userId: string, now: Date, phoneName?: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const startedAt = now.toISOString();
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, phoneName, createdAt: startedAt, lastUsedAt: startedAt });
  return token;
}

export async function resumeSession(
  db: Database,
  token: string | undefined,
  now: Date,
): Promise<{ sessionId: string; user: User }> {
  if (!token) throw signInNeeded();
  const tokenHash = hashToken(token);
  const [session] = await sessionByToken(db, tokenHash);
  if (!session) {
    const wasRevoked = (await db.$count(revokedTokens, eq(revokedTokens.tokenHash, tokenHash))) > 0;
    throw wasRevoked ? new Refusal(401, SIGNED_OUT_CODE, 'This phone was signed out.') : signInNeeded();
  }

  const idleMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > MAX_IDLE_MS) throw signInNeeded();
  if (idleMs > NOTE_USE_AFTER_MS) {
    await db.update(sessions).set({ lastUsedAt: now.toISOString() }).where(eq(sessions.id, session.sessionId));
  }
  return session;
}

/** Ends the matching sessions, and answers with how many there were. */
export function revokeSessions(db: Database, which: SQL, now: Date): Promise<number> {
  return db.transaction(async (tx) => {
    const ended = await tx.delete(sessions).where(which).returning({ tokenHash: sessions.tokenHash });
    const revoked = ended.map(({ tokenHash }) => ({ tokenHash, revokedAt: now.toISOString() }));
    if (revoked.length > 0) await tx.insert(revokedTokens).values(revoked);
    return revoked.length;
  });
}
