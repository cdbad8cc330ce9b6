import type { ErrorBody } from '@halewise/core/contracts/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseErrorOf } from '../database/errors';
import { invalid, Refusal } from './refusal';

const MAX_FIELDS_NAMED = 20;
// PostgreSQL's "data exception" class: a value that it cannot hold, such as half of a surrogate pair.
const DATA_EXCEPTION = '22';

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields = error.validation.slice(0, MAX_FIELDS_NAMED).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
      return [field, message ?? 'Check this value.'] as const;
    });
    return invalid(Object.fromEntries(fields));
  }
  if (databaseErrorOf(error)?.code?.startsWith(DATA_EXCEPTION)) {
    return new Refusal(400, 'invalid', 'The request holds a value that cannot be stored.');
  }
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500) return new Refusal(error.statusCode, 'malformed', error.message);
  return null;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');

  const body: ErrorBody = refusal
    ? { code: refusal.code, message: refusal.message, fields: refusal.fields }
    : { code: 'server_error', message: 'Something went wrong on our side. Please try again.' };
  void reply
    .code(refusal?.status ?? 500)
    .type('application/json')
    .send(body);
}
