import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { useToast } from '@/src/ui/overlay/toast';

export function useEmergencyNumber(): string {
  return useAppSelector((state) => state.session.emergencyNumber);
}

/** Opens the dialler. On a device without one, it shows the number to dial. */
export function useDial(): (phoneNumber: string) => void {
  const device = useDevice();
  const toast = useToast();
  return (phoneNumber) => void device.dial(phoneNumber).catch(() => toast(copy.common.couldNotDial(phoneNumber)));
}
