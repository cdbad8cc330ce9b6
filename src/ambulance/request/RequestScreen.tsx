import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import type { Point } from '@halewise/core/geo/point';
import { skipToken } from '@reduxjs/toolkit/query';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAmbulanceCoverQuery } from '@/src/api/ambulance';
import { copy } from '@/src/i18n/copy';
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

/** The request form, unless something stands in a request's way. Then the emergency number takes its place. */
export function RequestScreen(): ReactNode {
  const isOnline = useIsOnline();
  const me = useMyPosition();
  const pickPlace = usePickPlace();
  const [pin, setPin] = useState<Point | null>(null);
  const [insists, setInsists] = useState(false);
  const point = pin ?? me.position;
  const draft = useRequestForm(point);
  const cover = useAmbulanceCoverQuery(point ?? skipToken, { pollingInterval: UPDATE_EVERY_MS });
  const followed = usePolledRequest(useFollowedRequestId()).currentData;

  async function movePin(): Promise<void> {
    const picked = await pickPlace(words.pickTitle, point);
    if (picked) setPin({ lat: picked.lat, lng: picked.lng });
  }

  const openId = draft.sentId ?? (followed?.ending === null && followed.id);
  if (openId) return <Redirect href={`/ambulance/${openId}`} />;
  if (!isOnline) return <PhoneNowScreen reason="offline" point={point} />;
  if (!point && me.status !== 'finding') return <NoLocationScreen me={me} onChoosePlace={movePin} />;
  if (draft.error) {
    return (
      <PhoneNowScreen reason="unreachable" detail={problemOf(draft.error).message} point={point}>
        <Button variant="whiteOutline" label={copy.common.tryAgain} onPress={draft.send} />
      </PhoneNowScreen>
    );
  }
  if (!insists && (cover.error || cover.currentData?.hasFreeCrew === false)) {
    return (
      <PhoneNowScreen reason={cover.error ? 'unreachable' : 'noCrew'} point={point}>
        <Button variant="whiteOutline" label={words.sendAnyway} onPress={() => setInsists(true)} />
      </PhoneNowScreen>
    );
  }
  return <RequestPage draft={draft} point={point} isPinMoved={pin !== null} onMovePin={movePin} />;
}
