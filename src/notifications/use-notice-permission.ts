import { useEffect, useState } from 'react';
import { useDevice } from '@/src/device/context';
import type { Permission } from '@/src/device/notifications';

/** Whether the phone lets us notify, kept up to date. Null until the phone has answered. */
export function useNoticePermission(): Permission | null {
  const device = useDevice();
  const [permission, setPermission] = useState<Permission | null>(null);

  useEffect(() => {
    const read = (): void => void device.notifications.permission().then(setPermission);
    const watchers = [device.watchForeground(read), device.notifications.watchConditions(read)];
    read();
    return () => watchers.forEach((stop) => stop());
  }, [device]);

  return permission;
}

/** Call it when the person sets up something that will notify them. The phone asks only if it never has. */
export function useAskForNotices(): () => Promise<void> {
  const { notifications } = useDevice();
  return async () => {
    if ((await notifications.permission()) === 'undetermined') await notifications.askPermission();
  };
}
