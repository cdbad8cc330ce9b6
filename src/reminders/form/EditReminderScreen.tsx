import { reminderLog } from '@halewise/core/reminders/reminder';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { goBack } from '@/src/ui/go-back';
import { GonePage } from '@/src/ui/page/GonePage';
import { reviseReminder } from '../revise-reminder';
import { useRoutedReminder } from '../use-routed-reminder';
import { ReminderForm } from './ReminderForm';

const words = copy.reminders.form;

export function EditReminderScreen(): ReactNode {
  const services = useServices();
  const reminder = useRoutedReminder();
  if (!reminder) return <GonePage />;

  async function remove(id: string): Promise<void> {
    await services.logs.remove(reminderLog, id);
    router.dismissTo('/medicines?view=medicines');
  }

  return (
    <ReminderForm
      title={copy.reminders.medicine.edit}
      subtitle={words.fromNowOn}
      reminderId={reminder.id}
      initial={reminder}
      save={(schedule) => reviseReminder(services, reminder, schedule)}
      onSaved={goBack}
      deletion={{
        label: words.delete,
        question: words.deleteQuestion(reminder.drugName),
        run: () => remove(reminder.id),
      }}
    />
  );
}
