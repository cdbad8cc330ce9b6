import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSaveReadings } from '@/src/alerts/use-save-readings';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { useEntry } from '@/src/store/logs/hooks';
import { FormPage } from '@/src/ui/form/FormPage';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { GonePage } from '@/src/ui/page/GonePage';
import { useUntilDeleted } from '@/src/ui/use-until-deleted';
import { enteredReading, readingForm, typedFrom, type CheckedReading } from './reading-form';
import { ReadingFields } from './ReadingFields';

const words = copy.vitals.form;
// An edit that leaves these alone keeps the level it had, and raises no alarm again.
const JUDGED_FIELDS = ['value1', 'value2', 'unit', 'takenAt'] as const;

function EditReading({ reading }: { reading: Reading }): ReactNode {
  const { device, logs } = useServices();
  const saveReadings = useSaveReadings();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(readingForm), defaultValues: typedFrom(reading) });

  async function save(values: CheckedReading): Promise<void> {
    const edited = { ...reading, ...enteredReading(values, device.now()) };
    if (JUDGED_FIELDS.some((field) => edited[field] !== (reading[field] ?? undefined))) return saveReadings([edited]);
    await logs.save(vitalLog, edited);
    toast(copy.common.saved);
    goBack();
  }

  return (
    <FormPage
      overline={copy.vitals.names[reading.type]}
      title={words.editTitle}
      form={form}
      submitLabel={words.save}
      onSubmit={save}
      deletion={{ label: words.delete, question: words.deleteQuestion, run: () => logs.remove(vitalLog, reading.id) }}
    >
      <ReadingFields form={form} isNew={false} />
    </FormPage>
  );
}

export function EditReadingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reading = useUntilDeleted(useEntry(vitalLog, id));
  return reading ? <EditReading reading={reading} /> : <GonePage />;
}
