import type { z } from 'zod';
import type { ErrorBody, FieldErrors } from './error';

/** Something entered on the phone could not be saved. It has the shape of the server's refusals. */
export class InputError extends Error implements ErrorBody {
  readonly code = 'invalid';
  readonly fields: FieldErrors;

  constructor(fields: FieldErrors) {
    super(Object.values(fields)[0]);
    this.fields = fields;
  }

  static fromIssues(issues: z.core.$ZodIssue[]): InputError {
    return new InputError(Object.fromEntries(issues.map(({ path, message }) => [path.join('.') || 'root', message])));
  }
}
