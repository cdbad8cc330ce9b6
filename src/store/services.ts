import { setupListeners } from '@reduxjs/toolkit/query';
import { createHttp, type Http } from '@/src/api/http';
import type { DataDevice, Device } from '@/src/device/device';
import { createVault } from './disk/vault';
import { createLogCache } from './logs/log-cache';
import { createLogView } from './logs/log-view';
import { createLogWriter, type LogWriter } from './logs/log-writer';
import { createSession, type Session } from './session/session';
import { sessionExpired } from './session/session-slice';
import { createTokenHolder } from './session/token';
import { statusChanged } from './status-slice';
import { createPersistedStore, type AppStore } from './store';
import { createSync, type Sync } from './sync/sync';

const ANSWERS_PREFIX = 'answer/';

export interface DataServices {
  store: AppStore;
  http: Http;
  logs: LogWriter;
  sync: Sync;
  session: Session;
  /** Reads what the phone has stored. If that fails nothing is written, and it can be called again. */
  open(): Promise<void>;
  /** The way out when the stored data can never be read again. Only the person may choose it. */
  discardUnreadableData(): Promise<void>;
}

export interface Services extends DataServices {
  device: Device;
}

export function createDataServices(device: DataDevice, apiUrl: string): DataServices {
  const vault = createVault(device);
  const token = createTokenHolder(device.secureStore);
  const http = createHttp(device, apiUrl, {
    token: token.current,
    onRejected: (error) => void session.handleRejection(error),
  });
  const { store, rehydrate, flush } = createPersistedStore(vault, {
    http,
    keptAnswers: {
      read: (name) => vault.read(ANSWERS_PREFIX + name),
      write: (name, answer) => vault.write(ANSWERS_PREFIX + name, answer),
    },
  });
  const cache = createLogCache(vault);
  const view = createLogView(store, cache);
  const sync = createSync({ store, flush, http, cache, view, token, newTicket: device.randomId });
  const logs = createLogWriter({ device, store, flush, view, sync });
  const session: Session = createSession({ store, flush, http, token, sync, secureStore: device.secureStore });

  session.onWipe(async () => {
    await cache.clear();
    await vault.removeUnder(ANSWERS_PREFIX);
    view.clear();
    store.dispatch(statusChanged({ hasHistory: false, hasSyncFailed: false }));
  });

  function resume(): void {
    void sync.run();
    void session.revokeEndedToken();
  }

  function followDevice(): void {
    setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      device.watchConnection((isOnline) => {
        if (isOnline === store.getState().status.isOnline) return;
        dispatch(statusChanged({ isOnline }));
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) resume();
      });
      return device.watchForeground((isInFront) => {
        dispatch(isInFront ? onFocus() : onFocusLost());
        if (isInFront) resume();
      });
    });
  }

  async function readStoredData(): Promise<void> {
    await vault.unlock();
    await token.load();
    await cache.load();
    await rehydrate();
    // A wipe may have been cut short. If this one fails too, the next sign-in tries again and shows why.
    if (!store.getState().session.user) await session.wipe().catch(() => undefined);
    if (!token.current()) store.dispatch(sessionExpired());
    view.showEverything();
    store.dispatch(statusChanged({ storage: 'open', hasHistory: cache.cursor().hasReachedEnd }));
    followDevice();
    resume();
  }

  let opening: Promise<void> | null = null;
  function open(): Promise<void> {
    opening ??= readStoredData().catch(() => {
      opening = null;
      store.dispatch(statusChanged({ storage: 'unreadable' }));
    });
    return opening;
  }

  return { store, http, logs, sync, session, open, discardUnreadableData: () => vault.destroy().then(open) };
}
