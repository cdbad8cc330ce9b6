import { DAYS_BEFORE_A_READING, missedBefore } from '@halewise/core/reminders/timing';
import { addDays, localDate } from '@halewise/core/time/calendar';
import type { Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { useDoseEvents } from './use-doses';
import { namesOf } from './wording';

const words = copy.reminders.beforeReading;

/** Beside a raised pressure or glucose, mentions the doses missed in the two days before. Otherwise it shows nothing. */
export function MissedDosesNote({ reading }: { reading: Reading }): ReactNode {
  const takenAt = new Date(reading.takenAt);
  const date = localDate(takenAt);
  const missed = missedBefore(useDoseEvents(addDays(date, -DAYS_BEFORE_A_READING), date), takenAt);
  const latest = missed.at(-1);
  const isRaised = (reading.type === 'bp' || reading.type === 'glucose') && reading.crossed?.direction === 'high';
  if (!isRaised || !latest) return null;

  return (
    <Banner
      tone="violet"
      icon={Pill}
      title={words.title(missed.length)}
      message={words.message(namesOf(missed))}
      actions={[{ label: words.see, onPress: () => router.push(`/reminders/calendar?date=${latest.date}`) }]}
    />
  );
}
