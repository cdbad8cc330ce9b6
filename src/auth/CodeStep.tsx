import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeAnswer } from '@halewise/core/users/sign-in';
import { firstName, type User } from '@halewise/core/users/user';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/src/api/account';
import { copy } from '@/src/i18n/copy';
import { formatEmail } from '@/src/i18n/format';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { CodeBoxes } from '@/src/ui/form/CodeBoxes';
import { FieldError } from '@/src/ui/form/field';
import { ResendCode } from '@/src/ui/form/ResendCode';
import { useSubmit } from '@/src/ui/form/use-submit';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { Text } from '@/src/ui/Text';

export function CodeStep({ email }: { email: string }): ReactNode {
  const { device, store, session } = useServices();
  const confirm = useConfirm();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const form = useForm({
    resolver: zodResolver(codeAnswer),
    defaultValues: { email, code: '', phoneName: device.name },
    reValidateMode: 'onSubmit',
  });
  const { field } = useController({ control: form.control, name: 'code' });
  const { errors, isSubmitting } = form.formState;

  async function mayTakeOver(newcomer: User): Promise<boolean> {
    const previous = store.getState().session.user;
    const unsent = store.getState().outbox.items.length;
    if (!previous || previous.id === newcomer.id || unsent === 0) return true;
    return confirm(copy.auth.replacePerson(firstName(previous.name), unsent));
  }

  const submit = useSubmit(form, async (answer) => {
    const signedIn = await verifyCode(answer).unwrap();
    if (await mayTakeOver(signedIn.user)) await session.start(signedIn);
  });

  function type(code: string): void {
    field.onChange(code);
    if (code.length === CODE_LENGTH) submit();
  }

  return (
    <>
      <Text>
        {copy.auth.codeSentTo}
        <Text variant="strong" color="secondary">
          {formatEmail(email)}
        </Text>
        {copy.auth.codeLifetime(CODE_LIFETIME_MINUTES)}
      </Text>
      <CodeBoxes code={field.value} onChange={type} />
      <FieldError message={errors.code?.message ?? errors.root?.message} />
      <Button label={copy.common.continue} isBusy={isSubmitting} onPress={submit} />
      <ResendCode send={() => requestCode({ email }).unwrap()} />
    </>
  );
}
