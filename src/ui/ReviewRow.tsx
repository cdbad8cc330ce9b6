import { localDate } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/src/i18n/format';
import { Stars } from './Stars';
import { Text } from './Text';

interface ReviewRowProps {
  author: string;
  stars: number;
  writtenAt: string;
  text?: string | null;
  /** At the top right, such as a button to report it. */
  control?: ReactNode;
}

export function ReviewRow({ author, stars, writtenAt, text, control }: ReviewRowProps): ReactNode {
  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{author}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars count={stars} />
            <Text variant="caption">{formatDate(localDate(new Date(writtenAt)), 'monthYear')}</Text>
          </View>
        </View>
        {control}
      </View>
      {text ? <Text>{text}</Text> : null}
    </View>
  );
}
