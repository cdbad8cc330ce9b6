import { DAY_MS } from '@halewise/core/time/durations';
import { lt } from 'drizzle-orm';
import type { Job } from '../jobs/job';
import { MAX_IDLE_MS } from './sessions';
import { oneTimeCodes, revokedTokens, sessions } from './tables';

// A lost phone may be switched on again after months, and must still be told to wipe itself.
const REVOKED_TOKEN_LIFETIME_MS = 365 * DAY_MS;

export const clearExpiredSignInsJob: Job = {
  name: 'clear_expired_sign_ins',
  schedule: '7 * * * *',
  async run({ db, now }) {
    const ago = (ms: number): string => new Date(now().getTime() - ms).toISOString();
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now().toISOString()));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, ago(MAX_IDLE_MS)));
    await db.delete(revokedTokens).where(lt(revokedTokens.revokedAt, ago(REVOKED_TOKEN_LIFETIME_MS)));
  },
};
