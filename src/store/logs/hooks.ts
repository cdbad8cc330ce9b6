import type { Log, LogEntry } from '@halewise/core/logs/log';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { useDevice } from '@/src/device/context';
import { useAppSelector } from '../hooks';
import type { AppState } from '../store';
import type { Months } from './logs-slice';
import { allEntries, entriesBetween, findNewest, selectMonths } from './select';

export function useMonths<Entry extends LogEntry>(log: Log<Entry>): Months<Entry> {
  return useAppSelector((state) => selectMonths(state, log));
}

/** A whole log, oldest first. */
export function useEntries<Entry extends LogEntry>(log: Log<Entry>): Entry[] {
  const months = useMonths(log);
  return useMemo(() => allEntries(months), [months]);
}

export function useEntriesBetween<Entry extends LogEntry>(log: Log<Entry>, from: string, to: string): Entry[] {
  const months = useMonths(log);
  return useMemo(() => entriesBetween(log, months, from, to), [log, months, from, to]);
}

export function useEntry<Entry extends LogEntry>(log: Log<Entry>, id: string | undefined): Entry | undefined {
  const months = useMonths(log);
  return useMemo(() => (id ? findNewest(months, (entry) => entry.id === id) : undefined), [months, id]);
}

/** An id for the entry that a form will make. It stays the same, so saving again after a failure makes no twin. */
export function useNewId(): string {
  return useState(useDevice().randomId)[0];
}

const selectUnsentIds = createSelector(
  (state: AppState) => state.outbox.items,
  (items) => new Set(items.map(({ id }) => id)),
);

export function useIsUnsent(id: string): boolean {
  return useAppSelector((state) => selectUnsentIds(state).has(id));
}
