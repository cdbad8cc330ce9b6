import { localDate, localMoment, localTime } from '@halewise/core/time/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment, formatTime } from '@/src/i18n/format';
import { Rows } from '@/src/ui/Card';
import { FieldError } from '@/src/ui/form/field';
import { usePickTime } from '@/src/ui/form/TimeField';
import { Input } from '@/src/ui/Input';
import { usePickDate } from '@/src/ui/overlay/use-pick-date';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { VITAL_ICONS } from '../icons';
import type { ReadingFormState } from './reading-form';

const words = copy.vitals.form;

function PulseRow({ form }: { form: ReadingFormState }): ReactNode {
  const { ref, value, onChange } = useController({ control: form.control, name: 'pulse' }).field;
  const input = (
    <View className="flex-row items-center gap-1.5">
      <Input
        ref={ref}
        variant="heading"
        aria-label={words.pulse}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        maxLength={3}
        className="min-h-11 w-[72px] rounded-tile bg-page px-2"
        style={{ textAlign: 'center' }}
      />
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        bpm
      </Text>
    </View>
  );
  return <Row icon={VITAL_ICONS.hr} title={words.pulse} detail={copy.common.optional} control={input} />;
}

function TimeRow({ form }: { form: ReadingFormState }): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: 'takenAt' }).field;
  const now = useNow();
  const pickDate = usePickDate();
  const pickTime = usePickTime();

  async function pick(): Promise<void> {
    const current = value ? new Date(value) : now;
    const day = await pickDate({ label: words.day, mode: 'date', value: current, max: now });
    const time = day && (await pickTime(words.time, localTime(current)));
    if (day && time) onChange(localMoment(localDate(day), time).toISOString());
  }

  return (
    <Row
      icon={Clock}
      title={words.time}
      detail={value ? formatMoment(value, now) : words.now(formatTime(now))}
      onPress={pick}
    />
  );
}

export function PulseAndTime({ form, offersPulse }: { form: ReadingFormState; offersPulse: boolean }): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <Rows>
        {offersPulse && type === 'bp' && <PulseRow form={form} />}
        <TimeRow form={form} />
      </Rows>
      <FieldError message={errors.pulse?.message ?? errors.takenAt?.message} />
    </>
  );
}
