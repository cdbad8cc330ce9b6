import { metresBetween, type Point } from '@halewise/core/geo/point';
import type { Toilet } from '@halewise/core/toilets/toilet';
import { router } from 'expo-router';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import type { ReactNode } from 'react';
import { joinDetails } from '@/src/i18n/format';
import { formatDistance } from '@/src/map/distance';
import { Row } from '@/src/ui/Row';
import { AverageRating } from '@/src/ui/Stars';
import { Text } from '@/src/ui/Text';
import { accessOf, offersOf } from '../wording';

export function ToiletRow({ toilet, from }: { toilet: Toilet; from: Point }): ReactNode {
  const { id, name, access, ratingAvg, ratingCount } = toilet;
  const accessColor = access === 'public' ? 'accent' : 'caution';
  return (
    <Row
      icon={ToiletIcon}
      tone="blue"
      title={name}
      detail={joinDetails(formatDistance(metresBetween(from, toilet)), offersOf(toilet))}
      trailing={ratingCount > 0 && <AverageRating average={ratingAvg} />}
      onPress={() => router.push(`/toilets/${id}`)}
    >
      <Text variant="label" color={access ? accessColor : 'caption'}>
        {accessOf(toilet)}
      </Text>
    </Row>
  );
}
