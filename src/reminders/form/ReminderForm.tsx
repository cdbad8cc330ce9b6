import { isMoreThanWeekly } from '@halewise/core/my-medicines/weekly';
import type { Schedule } from '@halewise/core/reminders/reminder';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { WeekdaysField } from '@/src/ui/form/WeekdaysField';
import { optionsOf } from '@/src/ui/option';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { NameField } from './NameField';
import { reminderForm, RHYTHMS, valuesOf } from './reminder-form';
import { TimesField } from './TimesField';
import { useNamedMedicine } from './use-named-medicine';
import { WeeklyWarning } from './WeeklyWarning';

const words = copy.reminders.form;
const RHYTHM_OPTIONS = optionsOf(RHYTHMS, words.rhythms);

interface ReminderFormProps extends Pick<ComponentProps<typeof FormPage>, 'title' | 'subtitle' | 'deletion'> {
  reminderId: string;
  initial: Schedule;
  save(schedule: Schedule): Promise<void>;
  onSaved(): void;
}

export function ReminderForm({ reminderId, initial, save, onSaved, ...page }: ReminderFormProps): ReactNode {
  const askForNotices = useAskForNotices();
  const confirm = useConfirm();
  const form = useForm({ resolver: zodResolver(reminderForm), defaultValues: valuesOf(initial) });
  const { control } = form;
  const [rhythm, startDate] = useWatch({ control, name: ['rhythm', 'startDate'] });
  const check = useNamedMedicine(control, reminderId);
  const weeklyName = check.drug?.isWeekly ? check.drug.name : null;

  async function submit(schedule: Schedule): Promise<boolean> {
    const isTooOften = weeklyName !== null && isMoreThanWeekly(schedule);
    if (isTooOften && !(await confirm(copy.drugs.weekly.question(weeklyName)))) return false;
    await save(schedule);
    if (schedule.times.length > 0) await askForNotices();
    onSaved();
    return true;
  }

  return (
    <FormPage {...page} form={form} submitLabel={words.save} onSubmit={submit}>
      <NameField form={form} check={check} />
      <TextField
        control={control}
        name="dose"
        label={words.dose}
        placeholder={words.dosePlaceholder}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {weeklyName !== null && <WeeklyWarning form={form} name={weeklyName} />}
      <ChoiceField control={control} name="rhythm" label={words.rhythm} options={RHYTHM_OPTIONS} />
      {rhythm === 'weekdays' && <WeekdaysField control={control} name="days" label={words.days} />}
      {rhythm === 'interval' && (
        <TextField
          control={control}
          name="everyDays"
          label={words.everyDays}
          unit={words.daysUnit}
          hint={words.everyDaysHint}
          inputMode="numeric"
        />
      )}
      {rhythm === 'asNeeded' ? (
        <TextField
          control={control}
          name="dailyLimit"
          label={words.dailyLimit}
          unit={words.dosesUnit}
          hint={words.dailyLimitHint}
          inputMode="numeric"
        />
      ) : (
        <TimesField control={control} />
      )}
      <DateField control={control} name="startDate" label={words.startDate} />
      <DateField
        control={control}
        name="endDate"
        label={words.endDate}
        min={startDate}
        placeholder={words.noEnd}
        isOptional
      />
    </FormPage>
  );
}
