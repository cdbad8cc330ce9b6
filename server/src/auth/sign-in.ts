import { HOUR_MS } from '@halewise/core/time/durations';
import type { CodeAnswer, SignedIn } from '@halewise/core/users/sign-in';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { countAgainst, type RateLimit } from '../rate-limits/rate-limit';
import { findOrCreateUser } from '../users/queries';
import { mailCode, redeemCode } from './one-time-codes';
import { startSession } from './sessions';

// Roomy, because a whole clinic may share one network address.
const REQUESTS_PER_CALLER: RateLimit = { name: 'code-requests', max: 1000, windowMs: HOUR_MS };
const ANSWERS_PER_CALLER: RateLimit = { name: 'code-answers', max: 2000, windowMs: HOUR_MS };

export async function requestSignInCode(parts: ServerParts, email: string, callerAddress: string): Promise<void> {
  await countAgainst(parts, REQUESTS_PER_CALLER, callerAddress);
  await mailCode(parts, 'signIn', email);
}

export async function signIn(parts: ServerParts, answer: CodeAnswer, callerAddress: string): Promise<SignedIn> {
  await countAgainst(parts, ANSWERS_PER_CALLER, callerAddress);
  if (!(await redeemCode(parts, 'signIn', answer.email, answer.code))) {
    throw new Refusal(401, 'wrong_code', 'That code is wrong or has expired. Check it, or ask for a new one.');
  }
  const user = await findOrCreateUser(parts.db, answer.email, parts.now());
  return { token: await startSession(parts.db, user.id, parts.now(), answer.phoneName), user };
}
