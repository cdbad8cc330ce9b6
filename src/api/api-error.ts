import { errorBody, type ErrorBody, type FieldErrors } from '@halewise/core/contracts/error';
import { copy } from '@/src/i18n/copy';

/** A failed call as plain data. `status` is null when no answer came. `message` is fit to show. */
export interface ApiProblem extends ErrorBody {
  status: number | null;
}

const PASSING_STATUSES = [401, 408, 429];

export class ApiError extends Error implements ApiProblem {
  readonly status: number | null;
  readonly code: string;
  readonly fields?: FieldErrors;

  constructor({ status, code, message, fields }: ApiProblem) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** The server understood and said no, so sending the same thing again would not help. */
  get isRefusal(): boolean {
    return this.status !== null && this.status >= 400 && this.status < 500 && !PASSING_STATUSES.includes(this.status);
  }
}

export function unreachable(): ApiError {
  return new ApiError({ status: null, code: 'unreachable', message: copy.common.unreachable });
}

export function errorFromAnswer(status: number, body: unknown): ApiError {
  const unexpected = { code: 'unexpected_answer', message: copy.common.unexpectedAnswer };
  return new ApiError({ status, ...(errorBody.safeParse(body).data ?? unexpected) });
}
