import { SECOND_MS } from '@halewise/core/time/durations';

/** Nothing is pushed to the phone, so an open screen asks again. */
export const KEPT_FRESH = { pollingInterval: 30 * SECOND_MS, skipPollingIfUnfocused: true };
