import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow, type ButtonProps } from '@/src/ui/Button';

/** `reason` is filled in as the ambulance request's note. */
export function EmergencyButtons({ reason, variant }: { reason: string } & Pick<ButtonProps, 'variant'>): ReactNode {
  const look = { variant, size: 'small', className: 'grow' } as const;
  return (
    <ButtonRow>
      <Button
        {...look}
        icon={Ambulance}
        label={copy.common.callAmbulance}
        onPress={() => router.push({ pathname: '/ambulance', params: { reason } })}
      />
      <PhoneEmergencyButton {...look} />
    </ButtonRow>
  );
}
