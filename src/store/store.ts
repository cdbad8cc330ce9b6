import { combineReducers, configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { api, type QueryTools } from '@/src/api/api';
import type { Vault } from './disk/vault';
import { localSlice } from './local-values';
import { logsReducer } from './logs/logs-slice';
import { sessionSlice } from './session/session-slice';
import { statusSlice } from './status-slice';
import { outboxSlice } from './sync/outbox-slice';

export interface AppState {
  session: ReturnType<typeof sessionSlice.reducer>;
  outbox: ReturnType<typeof outboxSlice.reducer>;
  local: ReturnType<typeof localSlice.reducer>;
  status: ReturnType<typeof statusSlice.reducer>;
  logs: ReturnType<typeof logsReducer>;
  api: ReturnType<typeof api.reducer>;
}

export type AppDispatch = ThunkDispatch<AppState, QueryTools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export interface PersistedStore {
  store: AppStore;
  /** Reads the persisted slices. Until it has succeeded, nothing is written. */
  rehydrate(): Promise<void>;
  /** Resolves once the persisted slices are on disk, and throws if they could not be written. */
  flush(): Promise<void>;
}

const KEY_PREFIX = 'slice/';
const SLICE_KEYS = [sessionSlice, outboxSlice, localSlice].map(({ name }) => KEY_PREFIX + name);

export function createPersistedStore(vault: Vault, tools: QueryTools): PersistedStore {
  // redux-persist treats a failed read as "empty" and then overwrites the data, so it is given only what we have read.
  const alreadyRead = new Map<string, unknown>();
  const config = {
    keyPrefix: KEY_PREFIX,
    version: 1,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: (key: string) => Promise.resolve(alreadyRead.get(key)),
      setItem: vault.write,
      removeItem: vault.removeUnder,
    },
  };
  const store: AppStore = configureStore({
    reducer: combineReducers({
      session: persistReducer({ ...config, key: sessionSlice.name }, sessionSlice.reducer),
      outbox: persistReducer({ ...config, key: outboxSlice.name }, outboxSlice.reducer),
      local: persistReducer({ ...config, key: localSlice.name }, localSlice.reducer),
      status: statusSlice.reducer,
      logs: logsReducer,
      api: api.reducer,
    }),
    // The two development checks walk the whole state on every action, which years of entries make too slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: tools }, immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
      ),
    // The default waits for a frame, and an app in the background draws none.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
  let persistor: Persistor | undefined;

  return {
    store,
    async rehydrate() {
      for (const key of SLICE_KEYS) alreadyRead.set(key, await vault.read(key));
      await new Promise<void>((resolve) => {
        persistor = persistStore(store, null, resolve);
      });
    },
    async flush() {
      // redux-persist's flush resolves even when the write failed; the vault's does not.
      await persistor?.flush();
      await Promise.all(SLICE_KEYS.map(vault.ensureWritten));
    },
  };
}
