import type { AxiosRequestConfig } from 'axios';
import type { Appearance } from './appearance';
import type { DatePicker } from './date-picker';
import type { Exchange } from './exchange';
import type { Files } from './files';
import type { Location } from './location';
import type { Lock } from './lock';
import type { Maps } from './maps';
import type { Notifications } from './notifications';
import type { Cipher, SecureStore, Storage } from './storage';
import type { TimeZone } from './time-zone';
import type { Tracking } from './tracking';

export type Unsubscribe = () => void;

/** What keeping and synchronising data needs from a phone. */
export interface DataDevice {
  storage: Storage;
  secureStore: SecureStore;
  cipher: Cipher;
  httpAdapter: AxiosRequestConfig['adapter'];
  now(): Date;
  randomId(): string;
  /** Reports whether there is a connection, at first and on every change. */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Reports each time that the app comes to the front or goes behind. */
  watchForeground(listener: (isInFront: boolean) => void): Unsubscribe;
}

/** Everything outside our own code. An entry point hands one in. */
export interface Device extends DataDevice {
  /** The model, by which a person tells their signed-in phones apart. */
  name: string;
  /** An ISO 3166 country code, which decides the default units. */
  region: string | null;
  dial(phoneNumber: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  openInBrowser(url: string): Promise<void>;
  vibrate(feeling: 'success' | 'warning' | 'alarm'): void;
  /** Stops the screen from dimming and locking by itself, until unsubscribed. */
  keepAwake(): Unsubscribe;
  /** Takes over Android's back button until unsubscribed. */
  interceptBack(handler: () => void): Unsubscribe;
  appearance: Appearance;
  timeZone: TimeZone;
  datePicker: DatePicker;
  notifications: Notifications;
  exchange: Exchange;
  files: Files;
  location: Location;
  maps: Maps;
  tracking: Tracking;
  lock: Lock;
}
