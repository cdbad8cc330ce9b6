import { unitFor } from '@halewise/core/users/units';
import { vitalType, type VitalType } from '@halewise/core/vitals/measures';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { EnteredReading } from '@/src/alerts/judged';
import { useSaveReadings } from '@/src/alerts/use-save-readings';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useNewId } from '@/src/store/logs/hooks';
import { useUnits } from '@/src/store/preferences';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { FormPage } from '@/src/ui/form/FormPage';
import { optionsOf } from '@/src/ui/option';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import {
  asPulse,
  blankReading,
  enteredReading,
  readingForm,
  type CheckedReading,
  type TypedReading,
} from './reading-form';
import { ReadingFields } from './ReadingFields';

const words = copy.vitals.form;
const VITALS = optionsOf(vitalType.options, copy.vitals.names);

const isBegun = ({ value1, value2, pulse }: TypedReading): boolean => Boolean(value1 || value2 || pulse);

/** Shows one vital at a time. What was typed under the others is saved with it. */
export function AddReadingScreen(): ReactNode {
  const firstType = vitalType.catch('bp').parse(useLocalSearchParams().type);
  const device = useDevice();
  const confirm = useConfirm();
  const saveReadings = useSaveReadings();
  const [units] = useUnits();
  const pulseId = useNewId();
  const blank = (type: VitalType): TypedReading => blankReading(device.randomId(), type, unitFor(type, units));
  const form = useForm({ resolver: zodResolver(readingForm), defaultValues: blank(firstType) });
  const shownType = useWatch({ control: form.control, name: 'type' });
  const { isDirty } = form.formState;
  const [others, setOthers] = useState<TypedReading[]>([]);
  const finished = others.flatMap((draft) => readingForm.safeParse(draft).data ?? []);
  const isFinished = (type: VitalType): boolean => finished.some((reading) => reading.type === type);

  function switchTo(next: VitalType): void {
    const shown = form.getValues();
    const drafts = [...others, shown];
    const draft = drafts.find(({ type }) => type === next) ?? { ...blank(next), takenAt: shown.takenAt };
    setOthers(drafts.filter(({ type }) => type !== next));
    // Keeping the defaults keeps the form changed, so that leaving still asks about what was typed.
    form.reset(draft, { keepDefaultValues: isDirty });
  }

  function withPulse(values: CheckedReading): EnteredReading[] {
    const main = enteredReading(values, device.now());
    return values.pulse ? [main, { id: pulseId, takenAt: main.takenAt, ...asPulse(values.pulse) }] : [main];
  }

  async function save(shown: CheckedReading): Promise<boolean> {
    const unfinished = others.find((draft) => isBegun(draft) && !isFinished(draft.type));
    if (unfinished && !(await confirm(words.leaveOut(copy.vitals.names[unfinished.type])))) return false;
    await saveReadings([shown, ...finished].flatMap(withPulse));
    return true;
  }

  const chips = VITALS.map((vital) => ({ ...vital, icon: isFinished(vital.value) ? Check : undefined }));
  const submitLabel = finished.length > 0 ? words.saveAll(finished.length + 1) : words.save;
  return (
    <FormPage title={copy.vitals.addReading} form={form} submitLabel={submitLabel} onSubmit={save}>
      <ChipStrip>
        <ChoiceChips options={chips} value={shownType} onChange={switchTo} />
      </ChipStrip>
      <ReadingFields form={form} isNew />
    </FormPage>
  );
}
