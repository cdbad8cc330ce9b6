import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import type { Point } from '@halewise/core/geo/point';
import { skipToken } from '@reduxjs/toolkit/query';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAmbulanceCoverQuery } from '@/src/api/ambulance';
import { copy } from '@/src/i18n/copy';
import { formatDistance } from '@/src/map/distance';
import { usePickPlace } from '@/src/map/picker/use-pick-place';
import { useMyPosition } from '@/src/map/use-my-position';
import { useIsOnline } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { problemOf } from '@/src/ui/problem';
import { useFollowedRequestId, usePolledRequest } from '../followed-request';
import { PhoneNowScreen } from '../PhoneNowScreen';
import { NoLocationScreen } from './NoLocationScreen';
import { RequestPage } from './RequestPage';
import { useRequestForm } from './use-request-form';

const words = copy.ambulance.request;

// A pin that may be further off than this could send the crew to another street.
const ROUGH_ABOVE_M = 150;

/** The request form, unless something stands in a request's way. Then the emergency number takes its place. */
export function RequestScreen(): ReactNode {
  const isOnline = useIsOnline();
  const me = useMyPosition();
  const pickPlace = usePickPlace();
  const [pin, setPin] = useState<Point | null>(null);
  const [insists, setInsists] = useState(false);
  const point = pin ?? me.position;
  const { marginM = 0 } = me;
  const pinWarning = !pin && marginM > ROUGH_ABOVE_M ? words.rough.title(formatDistance(marginM)) : null;
  const surePoint = pinWarning ? null : point;
  const draft = useRequestForm(point, pinWarning);
  const cover = useAmbulanceCoverQuery(point ?? skipToken, { pollingInterval: UPDATE_EVERY_MS });
  const followed = usePolledRequest(useFollowedRequestId()).currentData;

  async function movePin(): Promise<void> {
    const picked = await pickPlace(words.pickTitle, point);
    if (picked) setPin({ lat: picked.lat, lng: picked.lng });
  }

  const openId = draft.sentId ?? (followed?.ending === null && followed.id);
  if (openId) return <Redirect href={`/ambulance/${openId}`} />;
  if (!isOnline) return <PhoneNowScreen reason="offline" point={surePoint} />;
  if (!point && me.status !== 'finding') return <NoLocationScreen me={me} onChoosePlace={movePin} />;
  if (draft.error) {
    return (
      <PhoneNowScreen reason="unreachable" detail={problemOf(draft.error).message} point={surePoint}>
        <Button variant="whiteOutline" label={copy.common.tryAgain} onPress={draft.send} />
      </PhoneNowScreen>
    );
  }
  if (!insists && (cover.error || cover.currentData?.hasFreeCrew === false)) {
    return (
      <PhoneNowScreen reason={cover.error ? 'unreachable' : 'noCrew'} point={surePoint}>
        <Button variant="whiteOutline" label={words.sendAnyway} onPress={() => setInsists(true)} />
      </PhoneNowScreen>
    );
  }
  return (
    <RequestPage draft={draft} point={point} isPinMoved={pin !== null} pinWarning={pinWarning} onMovePin={movePin} />
  );
}
