import { createHmac, randomInt } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@halewise/core/users/sign-in';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { countAgainst, uncount, type RateLimit } from '../rate-limits/rate-limit';
import { oneTimeCodes } from './tables';

const MAX_TRIES = 5;
const LIMITS_PER_ADDRESS: RateLimit[] = [
  { name: 'codes-hourly', max: 10, windowMs: HOUR_MS },
  { name: 'codes-daily', max: 30, windowMs: DAY_MS },
];

const PURPOSES = { signIn: 'sign in to Halewise', deleteAccount: 'delete your Halewise account' };
export type CodePurpose = keyof typeof PURPOSES;

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function keyedHash({ authSecret }: ServerParts, ...words: string[]): string {
  return createHmac('sha256', authSecret).update(words.join(' ')).digest('hex');
}

/** Mails a new code at once, in place of any earlier one. It is never queued, so that only its hash is stored. */
export async function mailCode(parts: ServerParts, purpose: CodePurpose, email: string): Promise<void> {
  for (const limit of LIMITS_PER_ADDRESS) await countAgainst(parts, limit, email);

  const code = parts.newSignInCode(email);
  const text = [
    `Your code is ${code}`,
    `Enter it to ${PURPOSES[purpose]}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n');
  try {
    await parts.mailer.send({ to: email, subject: 'Your Halewise code', text });
  } catch (err) {
    parts.logger.error({ err }, 'A code could not be mailed');
    for (const limit of LIMITS_PER_ADDRESS) await uncount(parts, limit, email);
    throw new Refusal(503, 'mail_failed', 'We could not send the e-mail. Check the address, or try again shortly.');
  }

  // Only now, or a failed send would bring fresh tries without being counted.
  const fresh = {
    codeHash: keyedHash(parts, purpose, email, code),
    tries: 0,
    expiresAt: new Date(parts.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString(),
  };
  await parts.db
    .insert(oneTimeCodes)
    .values({ subjectHash: keyedHash(parts, purpose, email), ...fresh })
    .onConflictDoUpdate({ target: oneTimeCodes.subjectHash, set: fresh });
}

/** Uses a code up, and answers whether it was right. The try is counted first, so parallel guesses gain nothing. */
export async function redeemCode(
  parts: ServerParts,
  purpose: CodePurpose,
  email: string,
  code: string,
): Promise<boolean> {
  const isTheirs = eq(oneTimeCodes.subjectHash, keyedHash(parts, purpose, email));
  const counted = await parts.db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(and(isTheirs, lt(oneTimeCodes.tries, MAX_TRIES), gt(oneTimeCodes.expiresAt, parts.now().toISOString())))
    .returning({ tries: oneTimeCodes.tries });
  if (counted.length === 0) return false;

  const redeemed = await parts.db
    .delete(oneTimeCodes)
    .where(and(isTheirs, eq(oneTimeCodes.codeHash, keyedHash(parts, purpose, email, code))))
    .returning({ tries: oneTimeCodes.tries });
  return redeemed.length > 0;
}
