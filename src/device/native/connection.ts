import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../device';

const listeners = new Set<(isOnline: boolean) => void>();

// Android's `isConnected` is false on any kind of network that the library has no name for.
function report({ type }: NetworkState): void {
  for (const listener of listeners) listener(type !== NetworkStateType.NONE);
}

/** Android hides the network from a sleeping app, and expo-network does not report that it has come back. */
export async function checkConnection(): Promise<void> {
  report(await getNetworkStateAsync());
}

addNetworkStateListener(report);
AppState.addEventListener('change', (state) => {
  if (state === 'active') void checkConnection();
});

export function watchConnection(listener: (isOnline: boolean) => void): Unsubscribe {
  listeners.add(listener);
  void checkConnection();
  return () => void listeners.delete(listener);
}
