import { appointmentInput, type AppointmentInput } from '@halewise/core/care/appointment';
import type { DoctorDetail } from '@halewise/core/care/doctor';
import type { Slot } from '@halewise/core/care/slot';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRequestAppointmentMutation } from '@/src/api/appointments';
import { useDoctorDetailQuery, useFreeSlotsInfiniteQuery } from '@/src/api/care';
import { useToday } from '@/src/device/use-now';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { formatClockTime } from '@/src/i18n/format';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { Empty } from '@/src/ui/Empty';
import { FieldError } from '@/src/ui/form/field';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { useToast } from '@/src/ui/overlay/toast';
import { Page } from '@/src/ui/page/Page';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { useAction } from '@/src/ui/use-action';
import { formatComingDay } from '../visit-time';
import { HoldBanner } from './HoldBanner';
import { SlotCalendar } from './SlotCalendar';
import { TimeButton } from './TimeButton';
import { useHold } from './use-hold';

const words = copy.care.booking;

function NoFreeTimes({ doctor: { isRetired, facility } }: { doctor: DoctorDetail }): ReactNode {
  const dial = useDial();
  const action = { label: copy.common.phone(facility.phone), onPress: () => dial(facility.phone) };
  const why = isRetired ? copy.care.doctor.retired : { title: copy.care.noFreeTimes, message: words.noTimes };
  return <Empty icon={CalendarX} {...why} action={action} />;
}

function BookingForm({ doctor }: { doctor: DoctorDetail }): ReactNode {
  const today = useToday();
  const toast = useToast();
  const slots = useFreeSlotsInfiniteQuery(doctor.id);
  const [held, hold] = useHold();
  const [requestAppointment] = useRequestAppointmentMutation();
  const askForNotices = useAction(useAskForNotices());
  const form = useForm({ resolver: zodResolver(appointmentInput), defaultValues: { slotId: '', reason: '' } });
  const slotId = useController({ control: form.control, name: 'slotId' });

  const pick = useAction(async (slot: Slot) => {
    await hold(slot);
    slotId.field.onChange(slot.id);
    form.clearErrors('root');
  });

  async function request(input: AppointmentInput): Promise<void> {
    const appointment = await requestAppointment(input).unwrap();
    toast(words.sent);
    router.replace(`/appointments/${appointment.id}`);
    askForNotices.run();
  }

  const header = { overline: doctor.name, title: words.title };
  const noFreeTimes = <NoFreeTimes doctor={doctor} />;
  if (!doctor.nextFree && !held) return <Page {...header}>{noFreeTimes}</Page>;

  const submitLabel = held
    ? words.request(formatComingDay(held.slot.date, today), formatClockTime(held.slot.time))
    : words.requestUnchosen;
  return (
    <FormPage {...header} form={form} submitLabel={submitLabel} onSubmit={request}>
      <SlotCalendar
        query={slots}
        timesTitle={words.freeTimes}
        empty={noFreeTimes}
        renderSlot={(slot) => (
          <TimeButton
            role="radio"
            time={slot.time}
            look={slot.id === held?.slot.id ? 'chosen' : 'open'}
            onPress={() => pick.run(slot)}
          />
        )}
      />
      <FieldError message={slotId.fieldState.invalid ? words.chooseTime : undefined} />
      {held && <HoldBanner endsAt={held.endsAt} onHoldAgain={() => pick.run(held.slot)} />}
      <TextField control={form.control} name="reason" label={words.reason} hint={words.reasonHint} multiline />
    </FormPage>
  );
}

export function BookingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded title={words.title} query={useDoctorDetailQuery(id)}>
      {(doctor) => <BookingForm doctor={doctor} />}
    </WhenLoaded>
  );
}
