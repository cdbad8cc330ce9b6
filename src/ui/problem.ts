import { errorBody, type ErrorBody } from '@halewise/core/contracts/error';
import { copy } from '@/src/i18n/copy';

/** Our own errors carry words for the person. Any other, such as a native module's, gets a plain apology. */
export function problemOf(error: unknown): ErrorBody {
  const known = errorBody.safeParse(error).data;
  const isOurs = known && /^[a-z_]+$/.test(known.code);
  return isOurs ? known : { code: 'unknown', message: copy.common.somethingWentWrong };
}
