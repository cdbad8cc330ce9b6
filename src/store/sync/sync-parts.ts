import type { Http } from '@/src/api/http';
import type { LogCache } from '../logs/log-cache';
import type { LogView } from '../logs/log-view';
import type { TokenHolder } from '../session/token';
import type { AppStore } from '../store';

export interface SyncParts {
  store: AppStore;
  http: Http;
  cache: LogCache;
  view: LogView;
  token: TokenHolder;
}
