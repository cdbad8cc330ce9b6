import type { DrugPage, DrugSection } from '@halewise/core/drugs/drug';
import { correctionInput, sectionParams, type SectionParams } from '@halewise/core/drugs/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCorrectionsQuery, useCorrectSectionMutation, useWithdrawCorrectionMutation } from '@/src/api/drug-editor';
import { useDrugQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { GonePage } from '@/src/ui/page/GonePage';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';

const words = copy.drugs.editor.text;

function CorrectionForm({ drug, section }: { drug: DrugPage; section: DrugSection }): ReactNode {
  const { id, name, sections } = drug;
  const form = useForm({
    resolver: zodResolver(correctionInput),
    values: { text: sections[section] ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const isCorrected = useCorrectionsQuery(id).data?.items.some((correction) => correction.section === section);
  const [correctSection] = useCorrectSectionMutation();
  const [withdrawCorrection] = useWithdrawCorrectionMutation();
  const toast = useToast();

  async function save({ text }: { text: string }): Promise<void> {
    await correctSection({ id, section, text }).unwrap();
    goBack();
    toast(words.saved);
  }

  const withdrawal = {
    label: words.withdraw,
    question: words.withdrawQuestion,
    run: () => withdrawCorrection({ id, section }).unwrap().then(goBack),
  };
  return (
    <FormPage
      overline={name}
      title={copy.drugs.page.sections[section]}
      form={form}
      submitLabel={words.save}
      onSubmit={save}
      deletion={isCorrected ? withdrawal : undefined}
    >
      <TextField
        control={form.control}
        name="text"
        label={words.field}
        hint={words.fieldHint}
        multiline
        className="min-h-64 flex-1 py-3.5"
      />
    </FormPage>
  );
}

function Correction({ id, section }: SectionParams): ReactNode {
  const query = useDrugQuery({ id });
  return (
    <WhenLoaded title={words.title} query={query}>
      {(drug) => <CorrectionForm drug={drug} section={section} />}
    </WhenLoaded>
  );
}

export function CorrectionScreen(): ReactNode {
  const { data: params } = sectionParams.safeParse(useLocalSearchParams());
  return params ? <Correction {...params} /> : <GonePage />;
}
