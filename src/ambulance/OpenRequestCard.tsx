import type { AmbulanceRequest } from '@halewise/core/ambulance/request';
import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useEffect, type ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { useFollowedRequestId, usePolledRequest, useStopFollowing } from './followed-request';
import { failureOf } from './tracking/failure';

const words = copy.ambulance.home;

function summaryOf(request: AmbulanceRequest | undefined): { title: string; message: string } | null {
  if (!request) return { title: words.requested, message: words.follow };

  const failure = failureOf(request);
  if (failure) {
    const { label, why } = copy.ambulance.phoneNow.reasons[failure];
    return { title: label, message: why };
  }
  const { status } = request;
  if (status === 'done' || status === 'cancelled') return null;
  if (status === 'requested') return { title: words.requested, message: words.waiting };
  return { title: copy.ambulance.tracking.headlines[status], message: words.follow };
}

/** For Home: the open request, or one that closed with nobody coming, until the person has seen that. */
export function OpenRequestCard(): ReactNode {
  const id = useFollowedRequestId();
  const request = usePolledRequest(id).currentData;
  const stopFollowing = useStopFollowing();
  const summary = summaryOf(request);
  const hasNothingToTell = summary === null;

  useEffect(() => {
    if (hasNothingToTell) stopFollowing();
  }, [hasNothingToTell, stopFollowing]);

  if (!id || !summary) return null;
  return (
    <Banner
      tone="danger"
      icon={Ambulance}
      {...summary}
      onPress={() => router.push(`/ambulance/${id}`)}
      actions={request?.ending ? [{ label: words.dismiss, onPress: stopFollowing }] : []}
    />
  );
}
