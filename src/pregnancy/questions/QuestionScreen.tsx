import { questionLog, visitQuestion } from '@halewise/core/pregnancy/visit';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { useEntry, useNewId } from '@/src/store/logs/hooks';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { useLastKnown } from '@/src/ui/use-last-known';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';

const words = copy.pregnancy.questions;
const questionForm = visitQuestion.pick({ text: true });

function QuestionForm({ pregnancy }: PregnancyProps): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const saved = useLastKnown(useEntry(questionLog, entryId));
  const { device, logs } = useServices();
  const newId = useNewId();
  const form = useForm({ resolver: zodResolver(questionForm), defaultValues: { text: saved?.text ?? '' } });

  async function save({ text }: { text: string }): Promise<void> {
    const blank = { id: newId, pregnancyId: pregnancy.id, addedAt: device.now().toISOString(), isAsked: false };
    await logs.save(questionLog, { ...(saved ?? blank), text });
    goBack();
  }

  const deletion = saved && {
    label: words.delete,
    question: words.deleteQuestion,
    run: () => logs.remove(questionLog, saved.id).then(goBack),
  };
  return (
    <FormPage
      overline={words.title}
      title={saved ? words.edit : words.add}
      form={form}
      submitLabel={copy.common.save}
      onSubmit={save}
      deletion={deletion}
    >
      <TextField control={form.control} name="text" label={words.label} multiline autoFocus={!saved} />
    </FormPage>
  );
}

export const QuestionScreen = forActivePregnancy(QuestionForm);
