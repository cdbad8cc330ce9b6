import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code: unknown;
  stack: string[];
}

/** An error's message may quote a query's parameters or an address, so only its kind and place are logged. */
function describeError(thrown: Error): LoggedError {
  const error = thrown instanceof DrizzleQueryError && thrown.cause instanceof Error ? thrown.cause : thrown;
  const frames = thrown.stack?.replace(thrown.message, '').split('\n').slice(1) ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: frames.map((frame) => frame.trim()),
  };
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: describeError, req: () => undefined } }, destination);
}
