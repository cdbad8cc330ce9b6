import { reasonToPhone } from '@halewise/core/ambulance/waiting';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ambulanceLink } from '@/src/emergency/ambulance-link';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { useIsOnline } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Page } from '@/src/ui/page/Page';
import { Skeleton } from '@/src/ui/Skeleton';
import { usePolledRequest } from '../followed-request';
import { useAsSent } from '../last-sent';
import { PhoneNowScreen } from '../PhoneNowScreen';
import { useServerNow } from '../use-server-now';
import { CancelButton } from './CancelButton';
import { CrewComing } from './CrewComing';
import { failureOf } from './failure';
import { RequestEnded } from './RequestEnded';
import { WaitingForCrew } from './WaitingForCrew';

export function TrackingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePolledRequest(id);
  const now = useServerNow(query);
  const isCutOff = !useIsOnline() || Boolean(query.error);
  const request = query.currentData;
  const asSent = useAsSent(id);
  const surePoint = asSent?.isPinRough ? undefined : request;
  const againLink = asSent ? ambulanceLink(asSent.note, asSent) : ambulanceLink(request?.note ?? '');
  const failure = failureOf(query);

  if (failure) return <RequestEnded againLink={againLink} point={surePoint} outcome={failure} />;
  if (isCutOff && (!request || request.status === 'requested')) {
    return (
      <PhoneNowScreen reason="cutOff" point={surePoint}>
        <Button variant="whiteOutline" label={copy.common.tryAgain} onPress={query.refetch} />
      </PhoneNowScreen>
    );
  }
  if (!request) {
    return (
      <Page title={copy.ambulance.title} footer={<PhoneEmergencyButton />}>
        <Skeleton />
      </Page>
    );
  }

  const { status } = request;
  if (status === 'done' || status === 'cancelled') {
    return <RequestEnded againLink={againLink} point={surePoint} outcome={status} />;
  }
  if (status !== 'requested') return <CrewComing request={request} status={status} now={now} isCutOff={isCutOff} />;

  const reason = reasonToPhone(request, now);
  if (!reason) return <WaitingForCrew request={request} now={now} />;
  return (
    <PhoneNowScreen reason={reason} detail={copy.ambulance.phoneNow.stillOpen} point={surePoint}>
      <CancelButton id={id} variant="whiteQuiet" />
    </PhoneNowScreen>
  );
}
