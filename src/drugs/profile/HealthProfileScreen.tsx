import { healthProfileLog } from '@halewise/core/users/health-profile';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { AllergiesField, ConditionsField } from './fields';
import { healthDetails, selectHealthProfile, type HealthDetails } from './health-profile';

const words = copy.drugs.profile;
const HEADER = { overline: words.overline, title: words.title, subtitle: words.subtitle };

function HealthProfileForm(): ReactNode {
  const { logs } = useServices();
  const toast = useToast();
  const { allergies, conditions, otherConditions = '' } = useAppSelector(selectHealthProfile);
  const form = useForm<HealthDetails>({
    resolver: zodResolver(healthDetails),
    values: { allergies, conditions, otherConditions },
    resetOptions: { keepDirtyValues: true },
  });

  async function save(details: HealthDetails): Promise<void> {
    await logs.save(healthProfileLog, { id: logs.idFor(healthProfileLog, 'own'), ...details });
    goBack();
    toast(copy.common.saved);
  }

  return (
    <FormPage {...HEADER} form={form} submitLabel={copy.common.save} onSubmit={save}>
      <SyncNotice />
      <SectionLabel title={words.allergies} />
      <AllergiesField control={form.control} />
      <SectionLabel title={words.conditions} />
      <ConditionsField control={form.control} />
      <TextField
        control={form.control}
        name="otherConditions"
        label={words.otherConditions}
        hint={words.otherConditionsHint}
        multiline
      />
    </FormPage>
  );
}

/** The profile is one entry, so saving on a phone that has not pulled it yet would erase the allergies in it. */
export function HealthProfileScreen(): ReactNode {
  const hasHistory = useAppSelector((state) => state.status.hasHistory);
  if (hasHistory) return <HealthProfileForm />;
  return (
    <Page {...HEADER}>
      <WhenHistoryKnown>{null}</WhenHistoryKnown>
    </Page>
  );
}
