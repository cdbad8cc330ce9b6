import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { wiped } from './wiped';

/** A small value that stays on this phone and is never synchronised, such as a preference or a running timer. */
export interface LocalValue<Value> {
  key: string;
  contract: z.ZodType<Value>;
  initial: Value;
}

export function defineLocalValue<Value>(
  key: string,
  contract: z.ZodType<Value>,
  initial: NoInfer<Value>,
): LocalValue<Value> {
  return { key, contract, initial };
}

interface LocalState {
  values: Record<string, unknown>;
}

const initialState: LocalState = { values: {} };

export const localSlice = createSlice({
  name: 'local',
  initialState,
  reducers: {
    set(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.values[payload.key] = payload.value;
    },
  },
  extraReducers: (builder) => builder.addCase(wiped, () => initialState),
});

export function localValueSet<Value>(
  { key }: LocalValue<Value>,
  value: Value,
): ReturnType<typeof localSlice.actions.set> {
  return localSlice.actions.set({ key, value });
}

function meets<Value>(contract: z.ZodType<Value>, value: unknown): value is Value {
  return value !== undefined && contract.safeParse(value).success;
}

/** A stored value that no longer meets its contract reads as the initial one, and costs no other value. */
export function selectLocalValue<Value>(
  state: { local: LocalState },
  { key, contract, initial }: LocalValue<Value>,
): Value {
  const stored = state.local.values[key];
  return meets(contract, stored) ? stored : initial;
}
