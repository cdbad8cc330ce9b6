import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { Button } from '../Button';
import { FieldError } from '../form/field';
import { TextField } from '../form/TextField';
import { useSubmit } from '../form/use-submit';
import { Text } from '../Text';
import { useSheet } from './sheets';
import type { Question } from './use-confirm';

interface TextQuestion extends Omit<Question, 'no'> {
  label: string;
  contract: z.ZodType<string, string>;
  input?: TextInputProps;
  /** If it fails, the sheet stays open with what was typed, and says why. */
  save(text: string): Promise<unknown>;
}

function TextForm({ question, onSaved }: { question: TextQuestion; onSaved(): void }): ReactNode {
  const { message, label, contract, input, yes, isHarmless, save } = question;
  const form = useForm({ resolver: zodResolver(z.object({ text: contract })), defaultValues: { text: '' } });
  const submit = useSubmit(form, ({ text }) => save(text).then(onSaved));
  const { errors, isSubmitting } = form.formState;
  return (
    <>
      <Text>{message}</Text>
      <TextField control={form.control} name="text" label={label} autoFocus {...input} />
      <FieldError message={errors.root?.message} />
      <Button variant={isHarmless ? 'primary' : 'critical'} label={yes} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}

/** Asks for one piece of text in a sheet, such as a reason, and answers whether it was saved. */
export function useAskText(): (question: TextQuestion) => Promise<boolean> {
  const openSheet = useSheet();
  return async (question) =>
    (await openSheet<boolean>(question.title, (close) => (
      <TextForm question={question} onSaved={() => close(true)} />
    ))) === true;
}
