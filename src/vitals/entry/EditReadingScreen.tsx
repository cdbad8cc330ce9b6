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
import { GonePage } from '@/src/ui/page/GonePage';
import { useUntilDeleted } from '@/src/ui/use-until-deleted';
import { enteredReading, readingForm, typedFrom, type CheckedReading } from './reading-form';
import { ReadingFields } from './ReadingFields';

const words = copy.vitals.form;

function EditReading({ reading }: { reading: Reading }): ReactNode {
  const { device, logs } = useServices();
  const saveReadings = useSaveReadings();
  const form = useForm({ resolver: zodResolver(readingForm), defaultValues: typedFrom(reading) });

  function save(values: CheckedReading): Promise<void> {
    const { hasPreEclampsiaSigns } = reading;
    return saveReadings([{ ...enteredReading(values, reading.id, device.now()), hasPreEclampsiaSigns }], reading);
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
