import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { ambulanceLink } from '@/src/emergency/ambulance-link';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow, type ButtonProps } from '@/src/ui/Button';

export interface HelpProps {
  /** Filled in as the ambulance request's note. */
  reason: string;
  /** Keeps her own emergency card out of a request for her baby. */
  isForSomeoneElse?: boolean;
}

export function EmergencyButtons({
  reason,
  isForSomeoneElse,
  variant,
}: HelpProps & Pick<ButtonProps, 'variant'>): ReactNode {
  const look = { variant, size: 'small', className: 'grow' } as const;
  return (
    <ButtonRow>
      <Button
        {...look}
        icon={Ambulance}
        label={copy.common.callAmbulance}
        onPress={() => router.push(ambulanceLink(reason, { sendsCard: !isForSomeoneElse }))}
      />
      <PhoneEmergencyButton {...look} />
    </ButtonRow>
  );
}
