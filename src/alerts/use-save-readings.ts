import { vitalLog } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { checkedEntry } from '@/src/store/logs/checked-entry';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { problemOf } from '@/src/ui/problem';
import { judged, type EnteredReading } from './judged';

/** Judges and saves the readings of a form, then leaves the form: for the worst alert if there is one, or else back. */
export function useSaveReadings(): (entered: EnteredReading[]) => Promise<void> {
  const { device, store, logs } = useServices();
  const toast = useToast();

  return async (entered) => {
    const now = device.now();
    const readings = entered.map((one) => checkedEntry(vitalLog, judged(store.getState(), now, one), now));
    const alert =
      readings.find(({ alertLevel }) => alertLevel === 'critical') ??
      readings.find(({ alertLevel }) => alertLevel === 'warn');
    const stored = logs.saveMany(vitalLog, readings);

    if (!alert) {
      await stored;
      toast(copy.vitals.savedInRange(readings.length));
      return goBack();
    }
    // A warning never waits for the disk.
    device.vibrate(alert.alertLevel === 'critical' ? 'alarm' : 'warning');
    router.dismissTo(`/readings/${alert.id}`);
    await stored.catch((error: unknown) => toast(problemOf(error).message));
  };
}
