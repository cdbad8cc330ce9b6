import {
  crewApplication,
  facilityApplication,
  type Application,
  type FacilityApplication,
} from '@halewise/core/accounts/application';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApplyAsCrewMutation, useApplyForFacilityMutation } from '@/src/api/applications';
import { copy } from '@/src/i18n/copy';
import { blankFacility, FacilityFields } from '@/src/map/FacilityFields';
import { useUser } from '@/src/store/hooks';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { Hint } from '@/src/ui/Hint';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { ModeratorsReason } from './ModeratorsReason';

const { form: words, applyAs, oneRole } = copy.accounts;
const PAGE = { subtitle: words.lead, submitLabel: words.submit };
const NAME = {
  name: 'applicantName',
  label: words.applicantName,
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;
const LICENCE = { name: 'licence', label: words.licence, hint: words.licenceHint, autoCorrect: false } as const;

/** A first application needs neither: the account's new standing moves the app on. */
interface ApplicationProps {
  /** The one to start from. */
  rejected?: Application | null;
  onSent?(): void;
}

function facilityOf({ kind, name, address, place, phone }: Application): Partial<FacilityApplication> {
  return kind === 'crew' ? {} : { kind, name, address: address ?? '', ...place, phone };
}

export function FacilityApplicationScreen({ rejected, onSent }: ApplicationProps): ReactNode {
  const [apply] = useApplyForFacilityMutation();
  const form = useForm<FacilityApplication>({
    resolver: zodResolver(facilityApplication),
    defaultValues: {
      ...blankFacility(),
      ...(rejected && facilityOf(rejected)),
      applicantName: useUser().name ?? '',
      licence: rejected?.licence ?? '',
    },
  });
  return (
    <FormPage {...PAGE} title={applyAs.staff.title} form={form} onSubmit={(sent) => apply(sent).unwrap().then(onSent)}>
      <ModeratorsReason application={rejected} />
      <TextField control={form.control} {...NAME} />
      <SectionLabel title={words.facility} />
      <FacilityFields form={form} />
      <TextField control={form.control} {...LICENCE} />
      <Hint>{oneRole}</Hint>
    </FormPage>
  );
}

export function CrewApplicationScreen({ rejected, onSent }: ApplicationProps): ReactNode {
  const [apply] = useApplyAsCrewMutation();
  const form = useForm({
    resolver: zodResolver(crewApplication),
    defaultValues: {
      applicantName: useUser().name ?? '',
      unitName: rejected?.name ?? '',
      phone: rejected?.phone ?? '',
      licence: rejected?.licence ?? '',
    },
  });
  const { control } = form;
  return (
    <FormPage {...PAGE} title={applyAs.crew.title} form={form} onSubmit={(sent) => apply(sent).unwrap().then(onSent)}>
      <ModeratorsReason application={rejected} />
      <TextField control={control} {...NAME} />
      <TextField control={control} name="unitName" label={words.unitName} hint={words.unitHint} />
      <TextField control={control} name="phone" label={words.phone} inputMode="tel" />
      <TextField control={control} {...LICENCE} />
      <Hint>{oneRole}</Hint>
    </FormPage>
  );
}
