import { addMonths } from '@halewise/core/time/calendar';
import { bloodGroup, profileInput, sex, type ProfileInput } from '@halewise/core/users/user';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useUpdateProfileMutation } from '@/src/api/account';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { optionsOf } from '@/src/ui/option';
import type { PageProps } from '@/src/ui/page/Page';

const words = copy.auth.profile;
const SEXES = optionsOf(sex.options, words.sexes);
const BLOOD_GROUPS = bloodGroup.options.map((value) => ({ value, label: value.replace('-', '−') }));
const TYPICAL_AGE_MONTHS = 30 * 12;

type ProfileValues = Partial<ProfileInput>;

interface ProfileFormProps extends PageProps {
  submitLabel: string;
  onSaved?(): void;
}

/** A patient's whole profile. People in other roles give only their name. */
export function ProfileForm({ onSaved, children, ...page }: ProfileFormProps): ReactNode {
  const user = useUser();
  const today = useToday();
  const [updateProfile] = useUpdateProfileMutation();
  const isPatient = user.role === 'patient';
  const contract: z.ZodType<ProfileValues, ProfileValues> = isPatient
    ? profileInput
    : profileInput.pick({ name: true });
  const form = useForm({
    resolver: zodResolver(contract),
    defaultValues: {
      name: user.name ?? '',
      birthDate: user.birthDate ?? '',
      sex: user.sex ?? undefined,
      bloodGroup: user.bloodGroup,
    },
  });
  const { control } = form;

  async function save(profile: ProfileValues): Promise<void> {
    await updateProfile(profile).unwrap();
    onSaved?.();
  }

  return (
    <FormPage {...page} form={form} onSubmit={save}>
      <TextField control={control} name="name" label={words.name} autoComplete="name" autoCapitalize="words" />
      {isPatient && (
        <>
          <DateField
            control={control}
            name="birthDate"
            label={words.birthDate}
            max={today}
            opensAt={addMonths(today, -TYPICAL_AGE_MONTHS)}
          />
          <ChoiceField control={control} name="sex" label={words.sex} options={SEXES} />
          <ChoiceField
            control={control}
            name="bloodGroup"
            label={words.bloodGroup}
            hint={words.bloodGroupHint}
            options={BLOOD_GROUPS}
            isOptional
          />
        </>
      )}
      {children}
    </FormPage>
  );
}
