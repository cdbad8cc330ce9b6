import { isMoreThanWeekly } from '@halewise/core/my-medicines/weekly';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SEVERITY_LOOKS } from '@/src/drugs/findings/SeverityBadge';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { scheduleOf, type ReminderFormHandle } from './reminder-form';

const words = copy.drugs.weekly;

/** For a medicine that is usually taken once a week. It shows while the form says more often. */
export function WeeklyWarning({ form, name }: { form: ReminderFormHandle; name: string }): ReactNode {
  const isTooOften = useWatch({ control: form.control, compute: (values) => isMoreThanWeekly(scheduleOf(values)) });
  if (!isTooOften) return null;

  function askForOneDay(): void {
    form.setValue('rhythm', 'weekdays', { shouldDirty: true });
    form.setValue('days', [], { shouldDirty: true });
  }

  return (
    <Banner
      {...SEVERITY_LOOKS.major}
      title={words.title(name)}
      message={words.note}
      actions={[{ label: words.makeWeekly, onPress: askForOneDay }]}
    />
  );
}
