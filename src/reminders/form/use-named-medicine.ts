import { useWatch } from 'react-hook-form';
import { useMedicineCheck, type MedicineCheck } from '@/src/drugs/review/use-medicine-check';
import { useDebounced } from '@/src/ui/use-debounced';
import { isStillPicked, type ReminderControl } from './reminder-form';

/** Checks the medicine that the form names, before it is saved. */
export function useNamedMedicine(control: ReminderControl, reminderId: string): MedicineCheck {
  const [drugName, picked] = useWatch({ control, name: ['drugName', 'picked'] });
  const name = useDebounced(drugName.trim());
  return useMedicineCheck({ key: reminderId, name, drugId: isStillPicked(name, picked) ? picked.drugId : null });
}
