import { ratingOf, type RatingSpread } from '@halewise/core/ratings/rating';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { Card } from './Card';
import { Meter } from './Meter';
import { Stars } from './Stars';
import { Text } from './Text';

const words = copy.map.ratings;

/** The average, the count, and a bar for each number of stars. `children` go under them, such as a button to rate. */
export function RatingSummary({ spread, children }: { spread: RatingSpread; children?: ReactNode }): ReactNode {
  const { ratingAvg, ratingCount } = ratingOf(spread);
  const bars = spread.map((count, place) => ({ stars: place + 1, count })).reverse();
  return (
    <Card>
      {ratingCount === 0 ? (
        <View className="items-center gap-1.5 py-1">
          <Stars count={0} />
          <Text>{words.none}</Text>
        </View>
      ) : (
        <View className="flex-row items-center gap-5">
          <View className="items-center gap-1">
            <Text variant="display">{formatNumber(ratingAvg, 1)}</Text>
            <Stars count={Math.round(ratingAvg)} />
            <Text variant="caption">{words.count(ratingCount)}</Text>
          </View>
          <View className="flex-1">
            {bars.map(({ stars, count }) => (
              <View key={stars} className="flex-row items-center gap-2">
                <Text aria-hidden variant="caption" className="min-w-2.5 text-center">
                  {stars}
                </Text>
                <View className="flex-1">
                  <Meter label={words.share(stars, count)} progress={count / ratingCount} />
                </View>
              </View>
            ))}
          </View>
        </View>
      )}
      {children}
    </Card>
  );
}
