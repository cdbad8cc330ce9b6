import { measureReminder, measureReminderLog, type MeasureReminder } from '@halewise/core/vitals/measure-reminder';
import { vitalType } from '@halewise/core/vitals/measures';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useServices } from '@/src/store/hooks';
import { useNewId } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { FieldError } from '@/src/ui/form/field';
import { TimeField } from '@/src/ui/form/TimeField';
import { useSubmit } from '@/src/ui/form/use-submit';
import { optionsOf } from '@/src/ui/option';
import { useAction } from '@/src/ui/use-action';

const reminderForm = measureReminder.omit({ editedAt: true });
const VITALS = optionsOf(vitalType.options, copy.vitals.names);

export function MeasureReminderForm({ reminder, onDone }: { reminder?: MeasureReminder; onDone(): void }): ReactNode {
  const { logs } = useServices();
  const askForNotices = useAskForNotices();
  const id = useNewId();
  const form = useForm({
    resolver: zodResolver(reminderForm),
    defaultValues: reminder ?? { id, type: 'bp' as const, time: '08:00' },
  });
  const { errors, isSubmitting } = form.formState;

  const save = useSubmit(form, async (values) => {
    await logs.save(measureReminderLog, values);
    onDone();
    await askForNotices();
  });
  const remove = useAction((gone: MeasureReminder) => logs.remove(measureReminderLog, gone.id).then(onDone));

  return (
    <>
      <ChoiceField control={form.control} name="type" label={copy.vitals.reminders.vital} options={VITALS} />
      <TimeField control={form.control} name="time" label={copy.vitals.form.time} />
      <FieldError message={errors.root?.message} />
      <Button label={copy.common.save} isBusy={isSubmitting} onPress={save} />
      {reminder && <Button variant="destructive" label={copy.common.delete} onPress={() => remove.run(reminder)} />}
    </>
  );
}
