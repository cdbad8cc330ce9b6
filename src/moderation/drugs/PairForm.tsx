import { interactionInput, type InteractionInput, type InteractionRow } from '@halewise/core/drugs/editor';
import { severity } from '@halewise/core/drugs/interaction';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useLazyPairQuery, useSavePairMutation } from '@/src/api/drug-editor';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { optionsOf } from '@/src/ui/option';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { IngredientField } from './IngredientField';

const words = copy.drugs.editor.pair;
const { severities } = copy.drugs.findings;
const SEVERITY_OPTIONS = optionsOf(severity.options, severities);
const BLANK = { drugA: '', drugB: '', severity: undefined, note: '', advice: '', source: '' };

interface PairFormProps extends Pick<ComponentProps<typeof FormPage>, 'title' | 'subtitle' | 'deletion'> {
  /** The pair to change. Without it, the form asks for the two ingredients. */
  pair?: InteractionRow;
}

export function PairForm({ pair, ...page }: PairFormProps): ReactNode {
  const form = useForm<InteractionInput>({ resolver: zodResolver(interactionInput), defaultValues: pair ?? BLANK });
  const { control } = form;
  const [findPair] = useLazyPairQuery();
  const [savePair] = useSavePairMutation();
  const confirm = useConfirm();
  const toast = useToast();

  async function mayAdd({ drugA, drugB }: InteractionInput): Promise<boolean> {
    const listed = await findPair({ drugA, drugB }).unwrap();
    if (!listed || listed.isRemoved) return true;
    return confirm({ ...words.replaceQuestion, message: words.listedAs(severities[listed.severity], listed.note) });
  }

  async function save(input: InteractionInput): Promise<boolean> {
    if (!pair && !(await mayAdd(input))) return false;
    await savePair(input).unwrap();
    goBack();
    toast(words.saved);
    return true;
  }

  return (
    <FormPage {...page} overline={copy.drugs.editor.pairs.title} form={form} submitLabel={words.save} onSubmit={save}>
      {pair?.isRemoved && <Banner tone="caution" {...words.removed} />}
      {!pair && <IngredientField control={control} name="drugA" label={words.first} />}
      {!pair && <IngredientField control={control} name="drugB" label={words.second} />}
      <ChoiceField
        control={control}
        name="severity"
        label={words.severity}
        hint={words.severityHint}
        options={SEVERITY_OPTIONS}
      />
      <TextField control={control} name="note" label={words.note} multiline />
      <TextField control={control} name="advice" label={words.advice} hint={words.adviceHint} multiline />
      <TextField control={control} name="source" label={words.source} multiline />
    </FormPage>
  );
}
