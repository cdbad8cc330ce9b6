import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useDial, useEmergencyNumber } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';

/** The two questions do not ask about self-harm, so this shows whatever she answers. */
export function SelfHarmBanner(): ReactNode {
  const number = useEmergencyNumber();
  const dial = useDial();
  const call = { label: copy.common.phone(number), onPress: () => dial(number) };
  return <Banner tone="rose" icon={HeartHandshake} {...copy.pregnancy.mood.selfHarm} actions={[call]} />;
}
