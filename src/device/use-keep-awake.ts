import { useEffect } from 'react';
import { useDevice } from '@/src/device/context';

export function useKeepAwake(isNeeded: boolean): void {
  const device = useDevice();
  useEffect(() => (isNeeded ? device.keepAwake() : undefined), [device, isNeeded]);
}
