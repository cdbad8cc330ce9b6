import { doctorFields, doctorInput, type Doctor, type DoctorInput } from '@halewise/core/care/doctor';
import { specialty } from '@halewise/core/care/specialty';
import { zodResolver } from '@hookform/resolvers/zod';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { FormPage } from '@/src/ui/form/FormPage';
import { PickerBox } from '@/src/ui/form/PickerBox';
import { TextField } from '@/src/ui/form/TextField';
import { optionalTypedAmount } from '@/src/ui/form/typed-amount';
import { optionsOf } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';

const words = copy.staff.doctors;
const SPECIALTIES = optionsOf(specialty.options, copy.care.specialties);

const doctorForm = doctorFields
  .extend({ fee: optionalTypedAmount, currency: z.string() })
  .transform((typed): z.input<typeof doctorInput> => ({ ...typed, currency: typed.currency.trim() || null }))
  .pipe(doctorInput);

interface DoctorFormProps {
  title: string;
  doctor: Partial<Doctor>;
  onSubmit(input: DoctorInput): Promise<unknown>;
}

export function DoctorForm({ title, doctor, onSubmit }: DoctorFormProps): ReactNode {
  const choose = useChoose();
  const form = useForm<z.input<typeof doctorForm>, unknown, DoctorInput>({
    resolver: zodResolver(doctorForm),
    defaultValues: {
      name: doctor.name ?? '',
      specialty: doctor.specialty,
      fee: typeof doctor.fee === 'number' ? formatNumber(doctor.fee) : '',
      currency: doctor.currency ?? '',
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'specialty' });

  async function chooseSpecialty(): Promise<void> {
    const chosen = await choose(copy.care.find.specialty, SPECIALTIES, field.value);
    if (chosen) field.onChange(chosen);
  }

  return (
    <FormPage title={title} form={form} submitLabel={copy.common.save} onSubmit={onSubmit}>
      <TextField control={control} name="name" label={words.name} hint={words.nameHint} autoCapitalize="words" />
      <PickerBox
        label={copy.care.find.specialty}
        shown={field.value && copy.care.specialties[field.value]}
        icon={ChevronDown}
        error={fieldState.error?.message}
        onPress={chooseSpecialty}
      />
      <TextField control={control} name="fee" label={words.fee} hint={copy.common.optional} inputMode="decimal" />
      <TextField
        control={control}
        name="currency"
        label={words.currency}
        hint={words.currencyHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormPage>
  );
}
