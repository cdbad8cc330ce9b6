import { EVERY_WEEKDAY, reminderLog } from '@halewise/core/reminders/reminder';
import { firstVersion } from '@halewise/core/reminders/revise';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { useNewId } from '@/src/store/logs/hooks';
import { useToast } from '@/src/ui/overlay/toast';
import { ReminderForm } from './ReminderForm';
import { USUAL_TIMES } from './TimesField';

const words = copy.reminders;
const ONCE_A_DAY = { dose: '', times: [USUAL_TIMES[0]], days: EVERY_WEEKDAY, active: true };

export function NewReminderScreen(): ReactNode {
  const { logs, device } = useServices();
  const { name, drugId, labelSetId } = useLocalSearchParams<{ name?: string; drugId?: string; labelSetId?: string }>();
  const id = useNewId();
  const today = useToday();
  const toast = useToast();
  const medicine = name ? { drugName: name, drugId, labelSetId } : { drugName: '' };

  function showDoses(): void {
    router.dismissTo('/medicines');
    toast(words.form.saved, { label: words.stock.start, onPress: () => router.push(`/reminders/${id}/stock`) });
  }

  return (
    <ReminderForm
      title={words.add}
      reminderId={id}
      initial={{ ...ONCE_A_DAY, ...medicine, startDate: today }}
      save={(schedule) => logs.save(reminderLog, { id, ...firstVersion(schedule, device.now()) })}
      onSaved={showDoses}
    />
  );
}
