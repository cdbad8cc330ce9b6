import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { useNow } from '@/src/device/use-now';
import { useServices } from '@/src/store/hooks';
import { useMonths } from '@/src/store/logs/hooks';
import { standingAlerts } from './standing-alerts';

export function useOpenAlerts(): Reading[] {
  return standingAlerts(useMonths(vitalLog), useNow());
}

export function useIsOpen(alert: Reading): boolean {
  return useOpenAlerts().some(({ id }) => id === alert.id);
}

/** Closes an alert, and with it the earlier warnings about the same vital. */
export function useAcknowledge(): (alert: Reading) => Promise<void> {
  const { device, logs } = useServices();
  const open = useOpenAlerts();
  return (alert) => {
    const earlier = open.filter(
      ({ type, alertLevel, takenAt }) => type === alert.type && alertLevel === 'warn' && takenAt < alert.takenAt,
    );
    const acknowledgedAt = device.now().toISOString();
    return logs.saveMany(
      vitalLog,
      [alert, ...earlier].map((reading) => ({ ...reading, acknowledgedAt })),
    );
  };
}
