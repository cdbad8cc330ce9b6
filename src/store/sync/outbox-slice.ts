import type { LogEntry } from '@halewise/core/logs/log';
import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { logOf, type EntryRef } from '../logs/change';
import { wiped } from '../wiped';

export interface OutboxItem extends EntryRef {
  /** Names this one write, as `id` names the entry. */
  ticket: string;
  action: 'save' | 'delete';
  entry: LogEntry;
  /** Why the server said no. A refused item is sent no more, and stays until it is mended or discarded. */
  refusal?: string;
}

export interface OutboxState {
  items: OutboxItem[];
}

const initialState: OutboxState = { items: [] };

// Reading a draft makes a proxy of every item, which an import of thousands cannot afford.
const itemsOf = (state: Draft<OutboxState>): OutboxItem[] => (original(state) ?? state).items;

/** A write takes the place of its entry's earlier ones, unless their order among other entries matters. */
function withWrites(items: OutboxItem[], writes: OutboxItem[]): OutboxItem[] {
  const refusedIds = new Set(items.filter(({ refusal }) => refusal).map(({ id }) => id));
  const replacing = writes.filter((write) => !logOf(write).isOrdered || refusedIds.has(write.id));
  const replacedIds = new Set(replacing.map(({ id }) => id));
  return [...items.filter(({ id }) => !replacedIds.has(id)), ...writes];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsQueued: (state, { payload }: PayloadAction<OutboxItem[]>) => ({ items: withWrites(itemsOf(state), payload) }),
    /** What was waiting may depend on what the server lost, so it goes after that, and is judged anew. */
    lostItemsQueued: (state, { payload }: PayloadAction<OutboxItem[]>) => ({
      items: [...payload, ...itemsOf(state).map(({ refusal, ...item }) => item)],
    }),
    itemsRemoved(state, { payload }: PayloadAction<string[]>) {
      const tickets = new Set(payload);
      return { items: itemsOf(state).filter(({ ticket }) => !tickets.has(ticket)) };
    },
    itemRefused: (state, { payload }: PayloadAction<{ ticket: string; refusal: string }>) => ({
      items: itemsOf(state).map((item) => (item.ticket === payload.ticket ? { ...item, ...payload } : item)),
    }),
  },
  extraReducers: (builder) => builder.addCase(wiped, () => initialState),
});

export const { itemsQueued, lostItemsQueued, itemsRemoved, itemRefused } = outboxSlice.actions;
