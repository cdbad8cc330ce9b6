import type { Point } from '@halewise/core/geo/point';
import { router, useFocusEffect } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ambulanceLink } from '@/src/emergency/ambulance-link';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { goBack } from '@/src/ui/go-back';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { useStopFollowing, wasCardSent } from '../followed-request';
import { PhoneNowScreen } from '../PhoneNowScreen';
import type { Failure } from './failure';

const words = copy.ambulance.ended;

interface RequestEndedProps {
  note?: string;
  point?: Point;
  outcome: Failure | 'done' | 'cancelled';
}

export function RequestEnded({ note = '', point, outcome }: RequestEndedProps): ReactNode {
  useFocusEffect(useStopFollowing());
  const [sendsCard] = useLocalValue(wasCardSent);
  const again = {
    label: words.again,
    onPress: () => router.replace(ambulanceLink(note, { sendsCard })),
  };

  if (outcome !== 'done' && outcome !== 'cancelled') {
    return (
      <PhoneNowScreen reason={outcome} point={point}>
        <Button variant="whiteOutline" {...again} />
      </PhoneNowScreen>
    );
  }
  return (
    <Page
      title={copy.ambulance.title}
      footer={
        <>
          <Button label={copy.common.done} onPress={goBack} />
          <PhoneEmergencyButton variant="destructive" size="small" />
        </>
      }
    >
      <Empty icon={CircleCheck} {...words[outcome]} action={{ ...again, variant: 'secondary' }} />
      <Hint>{words.cardErased}</Hint>
    </Page>
  );
}
