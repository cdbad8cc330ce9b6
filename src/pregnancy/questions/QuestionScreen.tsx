import { questionLog, visitQuestion } from '@halewise/core/pregnancy/visit';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useEntryEditor } from '@/src/baby/use-entry-editor';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';

const words = copy.pregnancy.questions;
const questionForm = visitQuestion.pick({ text: true });

function QuestionForm({ pregnancy }: PregnancyProps): ReactNode {
  const { id, saved, page } = useEntryEditor(questionLog, words);
  const { device, logs } = useServices();
  const form = useForm({ resolver: zodResolver(questionForm), defaultValues: { text: saved?.text ?? '' } });

  async function save({ text }: { text: string }): Promise<void> {
    const blank = { id, pregnancyId: pregnancy.id, addedAt: device.now().toISOString(), isAsked: false };
    await logs.save(questionLog, { ...(saved ?? blank), text });
    goBack();
  }

  return (
    <FormPage overline={words.title} {...page} form={form} onSubmit={save}>
      <TextField
        control={form.control}
        name="text"
        label={words.label}
        placeholder={words.example}
        hint={words.hint}
        multiline
        autoFocus={!saved}
      />
    </FormPage>
  );
}

export const QuestionScreen = forActivePregnancy(QuestionForm);
