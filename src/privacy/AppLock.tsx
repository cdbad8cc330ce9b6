import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { IsLockedContext } from '@/src/ui/is-locked';
import { useToast } from '@/src/ui/overlay/toast';
import { isLockOn } from './lock/lock-settings';
import { LockedScreen } from './lock/LockedScreen';
import { useAccess } from './lock/use-access';

/** Once they have been opened, the screens stay mounted under the lock, so that it loses nothing that was typed. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { lock } = useDevice();
  const toast = useToast();
  const [isOn] = useLocalValue(isLockOn);
  const { status, open } = useAccess();
  const isCovered = status !== 'open';

  useEffect(() => {
    lock.setHiddenInSwitcher(isOn).catch(() => isOn && toast(copy.privacy.lock.couldNotHide));
  }, [lock, isOn, toast]);

  return (
    <>
      <View className="flex-1" aria-hidden={isCovered} pointerEvents={isCovered ? 'none' : 'auto'} collapsable={false}>
        <IsLockedContext value={isCovered}>{status !== 'locked since launch' && children}</IsLockedContext>
      </View>
      {isCovered && (
        <View className="absolute inset-0 bg-page">{status !== 'away' && <LockedScreen onUnlocked={open} />}</View>
      )}
    </>
  );
}
