import { sharesPosition, type DispatchBoard } from '@halewise/core/ambulance/dispatch';
import { useEffect, useState } from 'react';
import { useSetDutyMutation } from '@/src/api/dispatch';
import { useDevice } from '@/src/device/context';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useAction } from '@/src/ui/use-action';

interface Duty {
  setOnDuty(isOnDuty: boolean): void;
  isLocationRefused: boolean;
}

/** The duty switch's work. It also starts tracking, and does so again on each return, in case the phone ended it. */
export function useDuty(board: DispatchBoard): Duty {
  const device = useDevice();
  const askForNotices = useAskForNotices();
  const [setDuty] = useSetDutyMutation();
  const [isLocationRefused, setIsLocationRefused] = useState(false);
  const shouldTrack = sharesPosition(board);

  useEffect(() => {
    if (!shouldTrack) return;
    const start = (): void =>
      void device.tracking.start().then(
        () => setIsLocationRefused(false),
        () => setIsLocationRefused(true),
      );
    start();
    return device.watchForeground((isInFront) => isInFront && start());
  }, [device, shouldTrack]);

  const change = useAction(async (isOnDuty: boolean) => {
    if (isOnDuty) {
      if ((await device.location.askPermission()) !== 'granted') return setIsLocationRefused(true);
      await askForNotices();
    }
    await setDuty(isOnDuty).unwrap();
  });
  return { setOnDuty: change.run, isLocationRefused };
}
