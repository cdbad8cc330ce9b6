import { unitFor } from '@halewise/core/users/units';
import { vitalType, type VitalType } from '@halewise/core/vitals/measures';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSaveReadings } from '@/src/alerts/use-save-readings';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useNewId } from '@/src/store/logs/hooks';
import { useUnits } from '@/src/store/preferences';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { FormPage } from '@/src/ui/form/FormPage';
import { optionsOf } from '@/src/ui/option';
import {
  asPulse,
  blankReading,
  enteredReading,
  readingForm,
  type CheckedReading,
  type TypedReading,
} from './reading-form';
import { ReadingFields } from './ReadingFields';

const VITALS = optionsOf(vitalType.options, copy.vitals.names);

export function AddReadingScreen(): ReactNode {
  const firstType = vitalType.catch('bp').parse(useLocalSearchParams().type);
  const device = useDevice();
  const saveReadings = useSaveReadings();
  const [units] = useUnits();
  const ids = { main: useNewId(), pulse: useNewId() };
  const blank = (type: VitalType): TypedReading => blankReading(type, unitFor(type, units));
  const form = useForm({ resolver: zodResolver(readingForm), defaultValues: blank(firstType) });
  const type = useWatch({ control: form.control, name: 'type' });
  const { isDirty } = form.formState;
  const typedEarlier = useRef(new Map<VitalType, TypedReading>());

  function switchTo(next: VitalType): void {
    typedEarlier.current.set(type, form.getValues());
    // Keeping the defaults keeps the form changed, so that leaving still asks about what was typed.
    form.reset(typedEarlier.current.get(next) ?? blank(next), { keepDefaultValues: isDirty });
  }

  function save(values: CheckedReading): Promise<void> {
    const main = enteredReading(values, ids.main, device.now());
    const pulse =
      values.pulse === undefined ? [] : [{ id: ids.pulse, takenAt: main.takenAt, ...asPulse(values.pulse) }];
    return saveReadings([main, ...pulse]);
  }

  return (
    <FormPage title={copy.vitals.addReading} form={form} submitLabel={copy.vitals.form.save} onSubmit={save}>
      <ChipStrip>
        <ChoiceChips options={VITALS} value={type} onChange={switchTo} />
      </ChipStrip>
      <ReadingFields form={form} isNew />
    </FormPage>
  );
}
