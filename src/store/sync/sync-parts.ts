import type { Http } from '@/src/api/http';
import type { LogCache } from '../logs/log-cache';
import type { LogView } from '../logs/log-view';
import type { TokenHolder } from '../session/token';
import type { PersistedStore } from '../store';

export interface SyncParts extends Pick<PersistedStore, 'store' | 'flush'> {
  newTicket(): string;
  http: Http;
  cache: LogCache;
  view: LogView;
  token: TokenHolder;
}
