import { randomUUID } from 'node:crypto';
import type { DataDevice } from '@/src/device/device';
import { nodeCipher } from './node-cipher';
import { signal, type Signal } from './signal';

/** What outlives a restart of the app. */
export interface Disk {
  stored: Map<string, string>;
  secrets: Map<string, string>;
}

export interface DataDeviceStandIn extends DataDevice {
  disk: Disk;
  isOnline: Signal<boolean>;
  isInFront: Signal<boolean>;
  /** Sets the phone's clock, which then runs on. */
  setTime(instant: string | Date): void;
}

export function newDisk(): Disk {
  return { stored: new Map(), secrets: new Map() };
}

export function dataDeviceStandIn(httpAdapter: DataDevice['httpAdapter'], disk = newDisk()): DataDeviceStandIn {
  const { stored, secrets } = disk;
  const isOnline = signal(true);
  const isInFront = signal(true);
  let clockOffsetMs = 0;

  return {
    disk,
    isOnline,
    isInFront,
    httpAdapter,
    cipher: nodeCipher,
    randomId: () => randomUUID(),
    now: () => new Date(Date.now() + clockOffsetMs),
    setTime(instant) {
      clockOffsetMs = new Date(instant).getTime() - Date.now();
    },
    watchForeground: isInFront.watch,
    watchConnection(listener) {
      listener(isOnline.get());
      return isOnline.watch(listener);
    },
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
      getAllKeys: async () => [...stored.keys()],
    },
    secureStore: {
      get: async (name) => secrets.get(name) ?? null,
      set: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
  };
}
