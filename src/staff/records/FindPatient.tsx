import { lookUpInput, type FoundPatient, type LookUpInput } from '@halewise/core/records/look-up';
import { addMonths } from '@halewise/core/time/calendar';
import { formatPatientCode } from '@halewise/core/users/patient-code';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useLookUpPatientMutation } from '@/src/api/records';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { Hint } from '@/src/ui/Hint';
import { ScanCodeRow } from './ScanCodeRow';

const words = copy.records.publish;
const TYPICAL_AGE_MONTHS = 40 * 12;

export interface ConfirmedPatient extends FoundPatient {
  foundBy: LookUpInput;
}

export function FindPatient({ onFound }: { onFound(patient: ConfirmedPatient): void }): ReactNode {
  const today = useToday();
  const [lookUp] = useLookUpPatientMutation();
  const form = useForm({ resolver: zodResolver(lookUpInput), defaultValues: { code: '', birthDate: '' } });

  async function find(foundBy: LookUpInput): Promise<void> {
    onFound({ ...(await lookUp(foundBy).unwrap()), foundBy });
  }

  return (
    <FormPage overline={words.overline} title={words.findTitle} form={form} submitLabel={words.find} onSubmit={find}>
      <ScanCodeRow onCode={(code) => form.setValue('code', formatPatientCode(code), { shouldValidate: true })} />
      <TextField
        control={form.control}
        name="code"
        label={words.code}
        hint={words.codeHint}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateField
        control={form.control}
        name="birthDate"
        label={words.birthDate}
        hint={words.birthDateHint}
        max={today}
        opensAt={addMonths(today, -TYPICAL_AGE_MONTHS)}
      />
      <Hint>{words.logged}</Hint>
    </FormPage>
  );
}
