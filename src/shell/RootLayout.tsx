import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { AppLock } from '@/src/privacy/AppLock';
import { useAppSelector, useLocalValue } from '@/src/store/hooks';
import { appearanceChoice } from '@/src/store/preferences';
import { SheetHost } from '@/src/ui/overlay/sheets';
import { ToastHost } from '@/src/ui/overlay/toast';
import { useScheme } from '@/src/ui/theme';
import { RoleStack } from './RoleStack';
import { UnreadableDataScreen } from './UnreadableDataScreen';
import { useManrope } from './use-manrope';

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const device = useDevice();
  const scheme = useScheme();
  const storage = useAppSelector((state) => state.status.storage);
  const [appearance] = useLocalValue(appearanceChoice);
  const isReady = useManrope() && storage !== 'opening';

  useEffect(() => device.appearance.choose(appearance), [device, appearance]);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ToastHost>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <AppLock>
        <SheetHost>{storage === 'open' ? <RoleStack /> : <UnreadableDataScreen />}</SheetHost>
      </AppLock>
    </ToastHost>
  );
}
