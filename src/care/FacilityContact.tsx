import type { Facility } from '@halewise/core/facilities/facility';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { FACILITY_ICONS } from '@/src/map/facility-icons';
import { PlacePicture } from '@/src/map/PinField';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';

export function PhoneRow({ phone }: { phone: string }): ReactNode {
  const dial = useDial();
  return <Row icon={Phone} title={phone} detail={copy.care.facility.phone} onPress={() => dial(phone)} />;
}

export function FacilityPicture({ facility }: { facility: Facility }): ReactNode {
  return <PlacePicture point={facility} label={facility.name} icon={FACILITY_ICONS[facility.kind]} />;
}

export function FacilityContact({ facility }: { facility: Facility }): ReactNode {
  const { id, kind, name, address, phone, verified } = facility;
  const open = (): void => router.push(`/care/facilities/${id}`);
  return (
    <Rows>
      <Row
        icon={FACILITY_ICONS[kind]}
        tone="blue"
        title={name}
        detail={address}
        onPress={verified ? open : undefined}
      />
      <PhoneRow phone={phone} />
    </Rows>
  );
}
