import type { LogEntry } from '@halewise/core/logs/log';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { wiped } from '../wiped';

/** A log by month, each month oldest first. */
export type Months<Entry> = Readonly<Record<string, readonly Entry[]>>;

/** What the person sees of each log: the cache with the outbox laid over it. */
export type LogsState = Readonly<Record<string, Months<LogEntry>>>;

export const monthsChanged = createAction<LogsState>('logs/monthsChanged');

// Written by hand because Immer would walk and freeze every entry of every changed month.
export function logsReducer(state: LogsState = {}, action: UnknownAction): LogsState {
  if (wiped.match(action)) return {};
  if (!monthsChanged.match(action)) return state;
  const changed = Object.entries(action.payload).map(([kind, months]) => [kind, { ...state[kind], ...months }]);
  return { ...state, ...Object.fromEntries(changed) };
}
