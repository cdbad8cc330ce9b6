import { SECOND_MS } from '@halewise/core/time/durations';

/** The options of a query whose answer someone else is about to change. */
export const WHILE_WAITING = { pollingInterval: 10 * SECOND_MS, skipPollingIfUnfocused: true };
