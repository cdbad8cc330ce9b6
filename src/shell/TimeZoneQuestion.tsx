import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';

/** Asks on each return until the app is restarted. Restarting unasked could lose a form, or a call for an ambulance. */
export function TimeZoneQuestion(): ReactNode {
  const device = useDevice();
  const confirm = useConfirm();
  const ask = useAction(async () => {
    if (await confirm(copy.notifications.newTimeZone)) await device.timeZone.restartInIt();
  });
  const onReturn = useEffectEvent(() => {
    if (device.timeZone.hasChanged()) ask.run();
  });

  useEffect(() => device.watchForeground((isInFront) => isInFront && onReturn()), [device]);
  return null;
}
