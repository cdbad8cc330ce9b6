import type { Offer } from '@halewise/core/ambulance/dispatch';
import type { Point } from '@halewise/core/geo/point';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCrewActionMutation } from '@/src/api/dispatch';
import { copy } from '@/src/i18n/copy';
import { formatCountdown } from '@/src/i18n/format';
import { formatDistance } from '@/src/map/distance';
import { Badge } from '@/src/ui/Badge';
import { Button } from '@/src/ui/Button';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';
import { TripCard } from './TripCard';

const words = copy.crew.offer;

interface OfferCardProps {
  offer: Offer;
  me: Point | null;
  now: Date;
  showsMap: boolean;
}

export function OfferCard({ offer, me, now, showsMap }: OfferCardProps): ReactNode {
  const { id, metres, note, createdAt } = offer;
  const [act] = useCrewActionMutation();
  const decline = useAction(() => act({ id, action: 'decline' }).unwrap());
  const accept = useAction(async () => {
    await act({ id, action: 'accept' }).unwrap();
    router.navigate('/crew/job');
  });
  const waited = formatCountdown(now.getTime() - Date.parse(createdAt));

  return (
    <TripCard patient={offer} me={me} showsMap={showsMap}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{copy.ambulance.away(formatDistance(metres))}</Text>
        <Badge tone="danger" icon={Clock} label={words.waiting(waited)} />
      </View>
      <Text>{note || words.noNote}</Text>
      <Button size="large" label={words.accept} isBusy={accept.isBusy} onPress={accept.run} />
      <Button variant="secondary" label={words.decline} isBusy={decline.isBusy} onPress={decline.run} />
    </TripCard>
  );
}
