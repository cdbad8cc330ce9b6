import { countMinutes, MOVEMENTS_TO_COUNT } from '@halewise/core/pregnancy/movements';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatTime } from '@/src/i18n/format';
import { Card } from '@/src/ui/Card';
import { Ring } from '@/src/ui/Ring';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { useAnnouncement } from '@/src/ui/use-announcement';
import type { MovementCounter } from './use-movement-counter';

const words = copy.pregnancy.movements;

export function CounterCard({ counter }: { counter: MovementCounter }): ReactNode {
  const { count, isFinished } = counter;
  const felt = count?.movements ?? 0;
  useAnnouncement(count ? words.progress(felt, MOVEMENTS_TO_COUNT) : undefined);
  return (
    <Card className="items-center">
      <Ring tone="rose" size={140} progress={felt / MOVEMENTS_TO_COUNT}>
        <Text variant="display">{felt}</Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {words.outOf(MOVEMENTS_TO_COUNT)}
        </Text>
      </Ring>
      {!count && <Text className="text-center">{words.howTo}</Text>}
      {count && isFinished && <Text>{words.result(felt, countMinutes(count))}</Text>}
      {count && !isFinished && (
        <>
          <Text>{words.running(formatTime(count.startedAt))}</Text>
          <View className="flex-row flex-wrap justify-center gap-x-10 gap-y-6 py-1">
            <TextButton label={copy.common.undo} onPress={counter.undoMovement} />
            <TextButton label={words.finish} onPress={counter.finish} />
            <TextButton label={copy.common.cancel} onPress={counter.cancel} />
          </View>
        </>
      )}
    </Card>
  );
}
