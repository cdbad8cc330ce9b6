import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button, type ButtonProps } from '@/src/ui/Button';
import { useDial, useEmergencyNumber } from './use-dial';

export function PhoneEmergencyButton(look: Pick<ButtonProps, 'variant' | 'size' | 'className'>): ReactNode {
  const number = useEmergencyNumber();
  const dial = useDial();
  return (
    <Button variant="critical" {...look} icon={Phone} label={copy.common.phone(number)} onPress={() => dial(number)} />
  );
}
