import type { z } from 'zod';
import type { FieldErrors } from './error';

/** Makes a check for an object's contract from a rule across its fields. It runs once each field is valid alone. */
export function fieldRule<Value>(errorsOf: (value: Value) => FieldErrors | null): z.core.CheckFn<Value> {
  return ({ value, issues }) => {
    if (issues.length > 0) return;
    for (const [field, message] of Object.entries(errorsOf(value) ?? {})) {
      issues.push({ code: 'custom', path: field.split('.'), message, input: value });
    }
  };
}
