import type { AmbulanceRequest } from '@halewise/core/ambulance/request';
import { reasonToPhone } from '@halewise/core/ambulance/waiting';
import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useEffect, type ReactNode } from 'react';
import { useDial, useEmergencyNumber } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { useFollowedRequestId, usePolledRequest, useStopFollowing } from './followed-request';
import { failureOf } from './tracking/failure';
import { useServerNow } from './use-server-now';

const words = copy.ambulance.home;
const { tracking } = copy.ambulance;
const { reasons } = copy.ambulance.phoneNow;

function summaryOf(request: AmbulanceRequest | undefined, now: Date): { title: string; message: string } | null {
  if (!request) return { title: words.requested, message: tracking.keepOpen };

  const { status } = request;
  if (status === 'done' || status === 'cancelled') return null;
  if (status === 'on_scene') return { title: tracking.arrived, message: tracking.openTheDoor };
  if (status !== 'requested') return { title: tracking.headlines[status], message: tracking.keepOpen };

  const reason = reasonToPhone(request, now);
  return reason ? reasons[reason] : { title: words.requested, message: words.waiting };
}

function RequestBanner({ id }: { id: string }): ReactNode {
  const query = usePolledRequest(id);
  const now = useServerNow(query);
  const stopFollowing = useStopFollowing();
  const emergencyNumber = useEmergencyNumber();
  const dial = useDial();
  const failure = failureOf(query);
  const summary = failure ? reasons[failure] : summaryOf(query.currentData, now);
  const hasNothingToTell = summary === null;

  useEffect(() => {
    if (hasNothingToTell) stopFollowing();
  }, [hasNothingToTell, stopFollowing]);

  if (!summary) return null;
  const follow = { label: words.follow, onPress: () => router.push(`/ambulance/${id}`) };
  const dismiss = { label: words.dismiss, onPress: stopFollowing };
  const phone = { label: copy.common.phone(emergencyNumber), onPress: () => dial(emergencyNumber) };
  return (
    <Banner
      tone="danger"
      icon={Ambulance}
      {...summary}
      onPress={follow.onPress}
      actions={[phone, failure ? dismiss : follow]}
    />
  );
}

/** For Home: the open request, or one that closed with nobody coming, until the person has seen that. */
export function OpenRequestCard(): ReactNode {
  const id = useFollowedRequestId();
  return id === null ? null : <RequestBanner id={id} />;
}
