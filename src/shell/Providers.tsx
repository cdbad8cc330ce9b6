import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceContext } from '@/src/device/context';
import { ServicesContext } from '@/src/store/hooks';
import type { Services } from '@/src/store/services';
import { SchemeContext } from '@/src/ui/theme';

export function Providers({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const { device, store } = services;
  const scheme = useSyncExternalStore(device.appearance.watch, device.appearance.current);
  useEffect(() => void services.open(), [services]);

  return (
    <ServicesContext value={services}>
      <DeviceContext value={device}>
        <StoreProvider store={store}>
          <SchemeContext value={scheme}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </SchemeContext>
        </StoreProvider>
      </DeviceContext>
    </ServicesContext>
  );
}
