import { MINUTE_MS } from '@halewise/core/time/durations';
import { useEffect, useState } from 'react';
import { useDevice } from '@/src/device/context';
import { useAppSelector, useLocalValue } from '@/src/store/hooks';
import { isLockOn, lockGraceMinutes } from './lock-settings';

type Access = { status: 'locked since launch' | 'locked' | 'open' } | { status: 'away'; since: number };

function afterLeaving(access: Access, now: number): Access {
  return access.status === 'open' ? { status: 'away', since: now } : access;
}

function afterReturning(access: Access, now: number, graceMs: number): Access {
  if (access.status !== 'away') return access;
  const awayMs = now - access.since;
  // A negative time means that the clock was set back.
  return { status: awayMs >= 0 && awayMs < graceMs ? 'open' : 'locked' };
}

/** Whether the screens may be shown. Without the lock they always may. */
export function useAccess(): { status: Access['status']; open(): void } {
  const device = useDevice();
  const [isOn] = useLocalValue(isLockOn);
  const [graceMinutes] = useLocalValue(lockGraceMinutes);
  const isSettingKnown = useAppSelector((state) => state.status.storage === 'open');
  const [access, setAccess] = useState<Access>({ status: 'locked since launch' });
  const open = (): void => setAccess({ status: 'open' });

  // So that switching the lock on does not lock out the person who has just passed its prompt.
  if (isSettingKnown && !isOn && access.status !== 'open') open();

  useEffect(() => {
    if (!isOn) return;
    return device.watchForeground((isInFront) => {
      const now = device.now().getTime();
      setAccess((last) => (isInFront ? afterReturning(last, now, graceMinutes * MINUTE_MS) : afterLeaving(last, now)));
    });
  }, [device, isOn, graceMinutes]);

  return { status: isOn ? access.status : 'open', open };
}
