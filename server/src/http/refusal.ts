import type { FieldErrors } from '@halewise/core/contracts/error';

/** A request that we understood and will not carry out. The app shows its message to the person. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal(400, 'invalid', Object.values(fields)[0] ?? 'Check what you entered.', fields);
}

/** Also the answer for a row that exists but is not the caller's to see. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `We could not find that ${thing}.`);
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

export function foundOr404<Row>([row]: Row[], thing: string): Row {
  if (row === undefined) throw notFound(thing);
  return row;
}
