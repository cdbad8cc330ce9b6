import type { Offer } from '@halewise/core/ambulance/dispatch';
import type { Point } from '@halewise/core/geo/point';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { patientMarker } from '@/src/ambulance/patient-marker';
import { useTripArea } from '@/src/ambulance/use-trip-area';
import { useCrewActionMutation } from '@/src/api/dispatch';
import { copy } from '@/src/i18n/copy';
import { formatCountdown } from '@/src/i18n/format';
import { formatDistance } from '@/src/map/distance';
import { MapView } from '@/src/map/MapView';
import { Badge } from '@/src/ui/Badge';
import { Button } from '@/src/ui/Button';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';

const words = copy.crew.offer;

interface OfferCardProps {
  offer: Offer;
  me: Point | null;
  now: Date;
  showsMap: boolean;
}

export function OfferCard({ offer, me, now, showsMap }: OfferCardProps): ReactNode {
  const { id, metres, note, createdAt } = offer;
  const focus = useTripArea(offer, me);
  const [act] = useCrewActionMutation();
  const decline = useAction(() => act({ id, action: 'decline' }).unwrap());
  const accept = useAction(async () => {
    await act({ id, action: 'accept' }).unwrap();
    router.navigate('/crew/job');
  });
  const waited = formatCountdown(now.getTime() - Date.parse(createdAt));

  return (
    <View className="overflow-hidden rounded-card border border-danger bg-card">
      {showsMap && (
        <MapView
          isStill
          focus={focus}
          me={me}
          markers={[patientMarker(offer, copy.crew.job.patient)]}
          className="aspect-[7/4]"
        />
      )}
      <View className="gap-2.5 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{copy.ambulance.away(formatDistance(metres))}</Text>
          <Badge tone="danger" icon={Clock} label={words.waiting(waited)} />
        </View>
        <Text>{note || words.noNote}</Text>
        <Button size="large" label={words.accept} isBusy={accept.isBusy} onPress={accept.run} />
        <Button variant="secondary" label={words.decline} isBusy={decline.isBusy} onPress={decline.run} />
      </View>
    </View>
  );
}
