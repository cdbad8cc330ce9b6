import { codeRequest } from '@halewise/core/users/sign-in';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRequestCodeMutation } from '@/src/api/account';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { FieldError } from '@/src/ui/form/field';
import { TextField } from '@/src/ui/form/TextField';
import { useSubmit } from '@/src/ui/form/use-submit';
import { Text } from '@/src/ui/Text';

export function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ resolver: zodResolver(codeRequest), defaultValues: { email } });
  const { errors, isSubmitting } = form.formState;
  const submit = useSubmit(form, async (request) => {
    await requestCode(request).unwrap();
    onSent(request.email);
  });

  return (
    <>
      <Text>{copy.auth.emailLead}</Text>
      <TextField
        control={form.control}
        name="email"
        label={copy.auth.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FieldError message={errors.root?.message} />
      <Button label={copy.auth.sendCode} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
