import { deletionInput } from '@halewise/core/privacy/deletion';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDeleteAccountMutation } from '@/src/api/deletion';
import { copy } from '@/src/i18n/copy';
import { formatEmail } from '@/src/i18n/format';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { CodeBoxes } from '@/src/ui/form/CodeBoxes';
import { FieldError } from '@/src/ui/form/field';
import { ResendCode } from '@/src/ui/form/ResendCode';
import { useSubmit } from '@/src/ui/form/use-submit';
import { useToast } from '@/src/ui/overlay/toast';
import { Text } from '@/src/ui/Text';

const words = copy.privacy.deletion;

/** Unlike at sign-in, the sixth digit submits nothing: a phone can fill a code in by itself. */
export function DeletionCodeForm({ email, sendCode }: { email: string; sendCode(): Promise<void> }): ReactNode {
  const { session } = useServices();
  const toast = useToast();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({
    resolver: zodResolver(deletionInput),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'code' });

  const submit = useSubmit(form, async (input) => {
    await deleteAccount(input).unwrap();
    await session.wipe();
    toast(words.done);
  });

  return (
    <>
      <Text>{words.codeSentTo(formatEmail(email))}</Text>
      <CodeBoxes code={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message ?? formState.errors.root?.message} />
      <Button variant="critical" label={words.confirm} isBusy={formState.isSubmitting} onPress={submit} />
      <ResendCode send={sendCode} />
    </>
  );
}
