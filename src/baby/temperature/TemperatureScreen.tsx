import { judgeTemperature, temperatureLog } from '@halewise/core/baby/temperature';
import { calendarDate, clockTime } from '@halewise/core/contracts/fields';
import { temperatureUnit } from '@halewise/core/pregnancy/check-up';
import { localDate, localMoment, localTime } from '@halewise/core/time/calendar';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { useServices } from '@/src/store/hooks';
import { checkedEntry } from '@/src/store/logs/checked-entry';
import { useUnits } from '@/src/store/preferences';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { NumberField } from '@/src/ui/form/NumberField';
import { TimeField } from '@/src/ui/form/TimeField';
import { typedNumber } from '@/src/ui/form/typed-number';
import { Hint } from '@/src/ui/Hint';
import { useToast } from '@/src/ui/overlay/toast';
import { problemOf } from '@/src/ui/problem';
import { forBaby, type BabyProps } from '../for-baby';
import { useEntryEditor } from '../use-entry-editor';

const words = copy.baby.temperature;
const UNIT_OPTIONS = temperatureUnit.options.map((value) => ({ value, label: value }));

const temperatureForm = z.object({ temperature: typedNumber, temperatureUnit, date: calendarDate, time: clockTime });

function TemperatureForm({ baby }: BabyProps): ReactNode {
  const { id, saved, page } = useEntryEditor(temperatureLog, words);
  const { device, logs } = useServices();
  const [units] = useUnits();
  const today = useToday();
  const toast = useToast();
  const [shownAt] = useState(() => (saved ? new Date(saved.takenAt) : device.now()));
  const form = useForm({
    resolver: zodResolver(temperatureForm),
    defaultValues: {
      temperature: saved ? formatNumber(saved.temperature) : '',
      temperatureUnit: saved?.temperatureUnit ?? units.temp,
      date: localDate(shownAt),
      time: localTime(shownAt),
    },
  });
  const { control } = form;
  const unit = useWatch({ control, name: 'temperatureUnit' });

  async function save({ date, time, ...values }: z.output<typeof temperatureForm>): Promise<void> {
    // An untouched time keeps its seconds, which order two readings of one minute.
    const takenAt = date === localDate(shownAt) && time === localTime(shownAt) ? shownAt : localMoment(date, time);
    const draft = { id, babyId: baby.id, takenAt: takenAt.toISOString(), ...values };
    const reading = checkedEntry(temperatureLog, draft, device.now());
    const finding = judgeTemperature(baby, reading);
    const stored = logs.save(temperatureLog, reading);

    // A warning never waits for the disk.
    if (finding) device.vibrate(finding.level === 'critical' ? 'alarm' : 'warning');
    else await stored;
    router.dismissTo(`/babies/${baby.id}/temperatures`);
    await stored.catch((error: unknown) => toast(problemOf(error).message));
  }

  return (
    <FormPage overline={baby.shownName} {...page} form={form} onSubmit={save}>
      <NumberField control={control} name="temperature" label={words.title} unit={unit} autoFocus={!saved} />
      <Hint>{words.hint}</Hint>
      <ChoiceField control={control} name="temperatureUnit" label={words.unit} options={UNIT_OPTIONS} />
      <DateField control={control} name="date" label={words.day} min={baby.birthDate} max={today} />
      <TimeField control={control} name="time" label={words.time} />
    </FormPage>
  );
}

export const TemperatureScreen = forBaby(TemperatureForm);
