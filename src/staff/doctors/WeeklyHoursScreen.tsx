import { weeklyPattern, type WeeklyPattern } from '@halewise/core/care/weekly-pattern';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAddSlotsMutation, useOwnDoctorQuery, useWorkplaceQuery } from '@/src/api/workplace';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TimeField } from '@/src/ui/form/TimeField';
import { WeekdaysField } from '@/src/ui/form/WeekdaysField';
import { goBack } from '@/src/ui/go-back';
import { Grid } from '@/src/ui/Grid';
import { Hint } from '@/src/ui/Hint';
import { useToast } from '@/src/ui/overlay/toast';

const words = copy.staff.pattern;
const LENGTHS = [10, 15, 20, 30, 45, 60].map((value) => ({ value, label: words.inMinutes(value) }));
const SPANS = [1, 4, 8, 12].map((value) => ({ value, label: words.inWeeks(value) }));
const WEEKDAY_MORNINGS = { weekdays: [1, 2, 3, 4, 5], from: '09:00', to: '13:00', minutes: 20, weeks: 4 };

export function WeeklyHoursScreen(): ReactNode {
  const { id: doctorId } = useLocalSearchParams<{ id: string }>();
  const { data: doctor } = useOwnDoctorQuery(doctorId);
  const { data: workplace } = useWorkplaceQuery();
  const today = useToday();
  const toast = useToast();
  const [addSlots] = useAddSlotsMutation();
  const form = useForm({
    resolver: zodResolver(weeklyPattern),
    defaultValues: { ...WEEKDAY_MORNINGS, firstDay: today },
  });
  const { control } = form;

  async function add(pattern: WeeklyPattern): Promise<void> {
    const { added, overlapping } = await addSlots({ doctorId, ...pattern }).unwrap();
    toast(words.added(added, overlapping));
    goBack();
  }

  return (
    <FormPage
      overline={doctor?.name}
      title={copy.staff.slots.add}
      form={form}
      submitLabel={words.submit}
      onSubmit={add}
    >
      <WeekdaysField control={control} name="weekdays" label={words.weekdays} />
      <Grid columns={2}>
        <TimeField control={control} name="from" label={words.from} />
        <TimeField control={control} name="to" label={words.to} />
      </Grid>
      <ChoiceField control={control} name="minutes" label={words.minutes} options={LENGTHS} />
      <DateField control={control} name="firstDay" label={words.firstDay} min={today} />
      <ChoiceField control={control} name="weeks" label={words.weeks} options={SPANS} />
      {workplace && <Hint>{words.zone(workplace.timeZone)}</Hint>}
    </FormPage>
  );
}
