import { reminderLog } from '@halewise/core/reminders/reminder';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useMyReview } from '@/src/drugs/review/my-review';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useEntry } from '@/src/store/logs/hooks';
import { Banner } from '@/src/ui/Banner';
import { describeSchedule } from '../wording';

const words = copy.reminders.form.other;

/** A review takes two reminders under one name for one prescription, so only this catches a medicine added twice. */
export function OtherReminderNote({ reminderId, drugId }: { reminderId: string; drugId: string }): ReactNode {
  const same = useMyReview().medicines.find(({ key, drug }) => key !== reminderId && drug?.id === drugId);
  const other = useEntry(reminderLog, same?.key);
  if (!other) return null;

  const schedule = joinDetails(other.dose, describeSchedule(other));
  return <Banner tone="caution" icon={Copy} title={words.title(other.drugName)} message={words.message(schedule)} />;
}
