import { recordType, type HospitalRecord } from '@halewise/core/records/record';
import { firstName } from '@halewise/core/users/user';
import { zodResolver } from '@hookform/resolvers/zod';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDevice } from '@/src/device/context';
import { useToday } from '@/src/device/use-now';
import { useBorrowedShelf } from '@/src/files/shelves';
import { takeIn } from '@/src/files/take-in';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';
import { initialsOf, Monogram } from '@/src/ui/Avatar';
import { Rows } from '@/src/ui/Card';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { PickerBox } from '@/src/ui/form/PickerBox';
import { TextField } from '@/src/ui/form/TextField';
import { ToggleField } from '@/src/ui/form/ToggleField';
import { Grid } from '@/src/ui/Grid';
import { Meter } from '@/src/ui/Meter';
import { optionsOf } from '@/src/ui/option';
import { Row } from '@/src/ui/Row';
import { Tick } from '@/src/ui/Tick';
import { useAction } from '@/src/ui/use-action';
import type { ConfirmedPatient } from './FindPatient';
import { recordForm, type FilledRecordForm } from './record-form';
import { usePublish } from './use-publish';

const words = copy.records.publish;
const TYPES = optionsOf(recordType.options, copy.records.types);
const lastCurrency = defineLocalValue('invoiceCurrency', z.string(), '');

interface RecordFormProps {
  patient: ConfirmedPatient;
  onPublished(record: HospitalRecord): void;
}

export function RecordForm({ patient, onPublished }: RecordFormProps): ReactNode {
  const device = useDevice();
  const today = useToday();
  const shelf = useBorrowedShelf();
  const { publish, progress } = usePublish(patient, shelf);
  const [currency, setCurrency] = useLocalValue(lastCurrency);
  const blank = { title: '', issuedAt: today, amount: '', currency, paid: false };
  const form = useForm({ resolver: zodResolver(recordForm), defaultValues: { ...blank, type: 'lab_report' } });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { field: pdf, fieldState } = useController({ control, name: 'file' });

  const pickPdf = useAction(async () => {
    const picked = await device.files.pickers.files({ types: ['application/pdf'], multiple: false });
    const { taken, refusals } = await takeIn(device, picked, { shelf, room: 1, takesPhotos: false });
    if (refusals[0]) form.setError('file', { message: refusals[0] });
    if (taken[0]) form.setValue('file', taken[0], { shouldDirty: true, shouldValidate: true });
  });

  async function save(filled: FilledRecordForm): Promise<void> {
    const record = await publish(filled);
    setCurrency(record.currency ?? currency);
    onPublished(record);
  }

  return (
    <FormPage
      title={words.detailsTitle}
      form={form}
      submitLabel={words.submit(firstName(patient.name))}
      onSubmit={save}
    >
      <Rows>
        <Row
          leading={<Monogram text={initialsOf(patient.name)} />}
          title={patient.name}
          detail={words.confirmed}
          trailing={<Tick isDone />}
        />
      </Rows>
      <ChoiceField control={control} name="type" label={words.type} options={TYPES} />
      <TextField control={control} name="title" label={words.title} />
      <DateField control={control} name="issuedAt" label={words.issuedAt} max={today} />
      {type === 'invoice' && (
        <>
          <Grid columns={2}>
            <TextField control={control} name="amount" label={words.amount} inputMode="decimal" />
            <TextField
              control={control}
              name="currency"
              label={words.currency}
              placeholder={words.currencyExample}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Grid>
          <Rows>
            <ToggleField control={control} name="paid" label={words.paid} />
          </Rows>
        </>
      )}
      <PickerBox
        label={words.file}
        icon={FileUp}
        shown={pdf.value && joinDetails(pdf.value.name, copy.files.size(pdf.value.sizeBytes))}
        placeholder={words.choosePdf}
        error={fieldState.error?.message}
        onPress={pickPdf.run}
      />
      {progress !== null && <Meter label={copy.files.uploading} progress={progress} />}
    </FormPage>
  );
}
