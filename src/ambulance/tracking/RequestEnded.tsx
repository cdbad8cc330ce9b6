import type { Point } from '@halewise/core/geo/point';
import { router, useFocusEffect, type Href } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { goBack } from '@/src/ui/go-back';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { useStopFollowing } from '../followed-request';
import { PhoneNowScreen } from '../PhoneNowScreen';
import type { Failure } from './failure';

const words = copy.ambulance.ended;

interface RequestEndedProps {
  againLink: Href;
  point?: Point;
  outcome: Failure | 'done' | 'cancelled';
}

export function RequestEnded({ againLink, point, outcome }: RequestEndedProps): ReactNode {
  useFocusEffect(useStopFollowing());
  const again = { label: words.again, onPress: () => router.replace(againLink) };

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
