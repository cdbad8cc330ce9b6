import { REASONS_FOR, reportInput, type ReportTarget } from '@halewise/core/moderation/report';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFileReportMutation } from '@/src/api/reports';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { FieldError } from '@/src/ui/form/field';
import { TextField } from '@/src/ui/form/TextField';
import { useSubmit } from '@/src/ui/form/use-submit';
import { optionsOf } from '@/src/ui/option';
import { useSheet } from '@/src/ui/overlay/sheets';
import { useToast } from '@/src/ui/overlay/toast';
import { Text } from '@/src/ui/Text';

const words = copy.moderation.report;

function ReportForm({ target, onSent }: { target: ReportTarget; onSent(): void }): ReactNode {
  const [fileReport] = useFileReportMutation();
  const form = useForm({ resolver: zodResolver(reportInput), defaultValues: { ...target, note: '' } });
  const send = useSubmit(form, (report) => fileReport(report).unwrap().then(onSent));
  const reasons = optionsOf(REASONS_FOR[target.kind], copy.moderation.reasons);
  const { errors, isSubmitting } = form.formState;
  return (
    <>
      <Text>{words.message}</Text>
      <ChoiceField control={form.control} name="reason" label={words.reason} options={reasons} />
      <TextField control={form.control} name="note" label={words.note} />
      <FieldError message={errors.root?.message} />
      <Button label={words.send} isBusy={isSubmitting} onPress={send} />
    </>
  );
}

/** Opens the sheet in which a person tells the moderators what is wrong with something. */
export function useReport(): (target: ReportTarget) => Promise<void> {
  const openSheet = useSheet();
  const toast = useToast();
  return async (target) => {
    const isSent = await openSheet<boolean>(words.titles[target.kind], (close) => (
      <ReportForm target={target} onSent={() => close(true)} />
    ));
    if (isSent) toast(words.sent);
  };
}
