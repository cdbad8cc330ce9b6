import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

const ONE_TO_FIVE = [1, 2, 3, 4, 5];

/** A star and an average, as at the end of a row. */
export function AverageRating({ average }: { average: number }): ReactNode {
  const figure = formatNumber(average, 1);
  return (
    <View accessible role="img" aria-label={copy.common.rated(figure)} className="flex-row items-center gap-1">
      <Icon icon={Star} color="caution" size={14} isFilled />
      <Text variant="label" color="ink">
        {figure}
      </Text>
    </View>
  );
}

export function Stars({ count }: { count: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={copy.common.stars(count)} className="flex-row gap-0.5">
      {ONE_TO_FIVE.map((star) => (
        <Icon key={star} icon={Star} color="caution" size={14} isFilled={star <= count} />
      ))}
    </View>
  );
}

/** Five stars to choose from, over the word for the choice. */
export function StarPicker({ value, onChange }: { value: number; onChange(stars: number): void }): ReactNode {
  return (
    <View className="items-center gap-2">
      <View className="flex-row">
        {ONE_TO_FIVE.map((star) => (
          <Pressable
            key={star}
            role="radio"
            aria-label={copy.common.stars(star)}
            aria-checked={star === value}
            onPress={() => onChange(star)}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon icon={Star} color={star <= value ? 'caution' : 'caption'} size={36} isFilled={star <= value} />
          </Pressable>
        ))}
      </View>
      <Badge tone={value > 0 ? 'caution' : 'neutral'} label={copy.map.ratings.verdicts[value] ?? ''} />
    </View>
  );
}
