import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { Button } from '../Button';
import { useConfirm, type Question } from '../overlay/use-confirm';
import { Page, type PageProps } from '../page/Page';
import { useAction } from '../use-action';
import { FieldError } from './field';
import { useDiscardWarning } from './use-discard-warning';
import { useSubmit } from './use-submit';

export interface Deletion {
  label: string;
  question: Question;
  run(): Promise<unknown>;
}

interface FormPageProps<Values extends FieldValues, Parsed> extends Omit<PageProps, 'footer'> {
  form: UseFormReturn<Values, unknown, Parsed>;
  submitLabel: string;
  /** Saves and moves on. It answers `false` when it did not save, such as after a question that was declined. */
  onSubmit(values: Parsed): Promise<unknown>;
  /** Adds a delete button behind a question. `run` deletes and moves on. */
  deletion?: Deletion;
}

/** A screen that is one form: a pinned button, errors shown in place, and a question before losing what was typed. */
export function FormPage<Values extends FieldValues, Parsed>(props: FormPageProps<Values, Parsed>): ReactNode {
  const { form, submitLabel, onSubmit, deletion, children, ...page } = props;
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const confirm = useConfirm();
  const leaveAfter = useDiscardWarning(isDirty);
  const submit = useSubmit(form, (values) => leaveAfter(() => onSubmit(values)));
  const remove = useAction(async () => {
    if (deletion && (await confirm(deletion.question))) await leaveAfter(deletion.run);
  });
  const hasErrors = Object.keys(errors).length > 0;

  const footer = (
    <>
      {hasErrors && <FieldError message={errors.root?.message ?? copy.common.checkFields} />}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Page {...page} footer={footer}>
      {children}
      {deletion && <Button variant="destructive" icon={Trash} label={deletion.label} onPress={remove.run} />}
    </Page>
  );
}
