import axios from 'axios';
import type { Device } from '@/src/device/device';
import { onlyWhileOnline } from '../../stand-ins/network';
import { signal } from '../../stand-ins/signal';
import { appearance } from './appearance';
import { cipher } from './cipher';
import { DateInput } from './DateInput';
import { exchange } from './exchange';
import { files } from './files';
import { location } from './location';
import { lock } from './lock';
import { maps } from './maps';
import { notifications } from './notifications';
import { secureStore, storage } from './storage';
import { tracking } from './tracking';

export const isOnline = signal(true);
addEventListener('online', () => isOnline.set(true));
addEventListener('offline', () => isOnline.set(false));

const isInFront = signal(true);
document.addEventListener('visibilitychange', () => isInFront.set(!document.hidden));

export const previewDevice: Device = {
  name: 'Browser preview',
  region: new Intl.Locale(navigator.language).region ?? null,
  httpAdapter: onlyWhileOnline(isOnline.get, axios.getAdapter('xhr')),
  now: () => new Date(),
  randomId: () => crypto.randomUUID(),
  dial: async (phoneNumber) => alert(`A phone would now dial ${phoneNumber}.`),
  openSystemSettings: async () => alert("A phone would now open the app's settings."),
  openInBrowser: async (url) => alert(`A phone would now open ${url}.`),
  vibrate: () => undefined,
  // A browser's dates follow a new zone by themselves.
  timeZone: { hasChanged: () => false, restartInIt: async () => window.location.reload() },
  keepAwake: () => () => undefined,
  interceptBack: () => () => undefined,
  watchForeground: isInFront.watch,
  watchConnection(listener) {
    listener(isOnline.get());
    return isOnline.watch(listener);
  },
  storage,
  secureStore,
  cipher,
  appearance,
  datePicker: { Inline: DateInput },
  notifications,
  exchange,
  files,
  location,
  maps,
  tracking,
  lock,
};
