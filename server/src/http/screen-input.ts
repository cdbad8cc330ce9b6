import type { App } from './app';
import { Refusal } from './refusal';

const MAX_ITEMS_IN_A_LIST = 1000;
const MAX_ITEMS_IN_ALL = 30_000;

/** A contract checks every item before it looks at a list's length, which takes seconds for 2 MB of wrong ones. */
function holdsTooManyItems(body: unknown): boolean {
  const values = [body];
  let itemCount = 0;
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const inner = Object.values(value);
    if (Array.isArray(value)) itemCount += inner.length;
    if (inner.length > MAX_ITEMS_IN_A_LIST || itemCount > MAX_ITEMS_IN_ALL) return true;
    values.push(...inner);
  }
  return false;
}

/** Left in, the blank of `?lat=` would be read as the number 0. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => String(value).trim() !== ''));
}

/** What the input of every route goes through before its own contract. */
export function screenInput(app: App): void {
  app.addHook('preValidation', async (request) => {
    if (holdsTooManyItems(request.body)) throw new Refusal(413, 'too_large', 'That is too many items to send at once.');
    request.query = withoutBlanks(request.query ?? {});
  });
}
