import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useDoctorScheduleInfiniteQuery, useMoveDoctorMutation, useOwnDoctorQuery } from '@/src/api/workplace';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { Page } from '@/src/ui/page/Page';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { RoundButton } from '@/src/ui/RoundButton';
import { useAction } from '@/src/ui/use-action';
import { Schedule } from './Schedule';

const words = copy.staff.doctors;

export function ScheduleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnDoctorQuery(id);
  const slots = useDoctorScheduleInfiniteQuery(id);
  const confirm = useConfirm();
  const [moveDoctor] = useMoveDoctorMutation();

  const retire = useAction(async () => {
    if (await confirm(words.retireQuestion)) await moveDoctor({ id, move: 'retire' }).unwrap();
  });
  const reinstate = useAction(() => moveDoctor({ id, move: 'reinstate' }).unwrap());
  const bringBack = <Button label={words.reinstate} isBusy={reinstate.isBusy} onPress={reinstate.run} />;
  const addHours = (
    <Button icon={Plus} label={copy.staff.slots.add} onPress={() => router.push(`/staff/doctors/${id}/hours`)} />
  );

  return (
    <WhenLoaded title={copy.care.doctor.title} query={query}>
      {({ name, specialty, isRetired }) => (
        <Page
          overline={copy.care.specialties[specialty]}
          title={name}
          actions={
            <RoundButton icon={Pencil} label={words.edit} onPress={() => router.push(`/staff/doctors/${id}/edit`)} />
          }
          footer={isRetired ? bringBack : addHours}
          onRefresh={() => Promise.all([query.refetch(), slots.refetch()])}
        >
          {isRetired ? (
            <Banner tone="caution" title={words.retired} message={words.retiredMessage} />
          ) : (
            <>
              <Schedule doctorId={id} query={slots} />
              <Button variant="destructive" label={words.retire} onPress={retire.run} />
            </>
          )}
        </Page>
      )}
    </WhenLoaded>
  );
}
