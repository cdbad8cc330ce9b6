import type { AxiosAdapter } from 'axios';

/** An adapter that fails at once while the phone is switched offline. */
export function onlyWhileOnline(isOnline: () => boolean, adapter: AxiosAdapter): AxiosAdapter {
  return (config) => (isOnline() ? adapter(config) : Promise.reject(new Error('The phone is offline')));
}
