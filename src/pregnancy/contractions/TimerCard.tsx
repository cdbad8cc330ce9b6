import { inLastHour, lengthMs, recentGapMs } from '@halewise/core/pregnancy/contractions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatCountdown } from '@/src/i18n/format';
import { Card, Divider } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { Text } from '@/src/ui/Text';
import type { ContractionTimer } from './use-contraction-timer';

const words = copy.pregnancy.contractions;

export function TimerCard({ timer, now }: { timer: ContractionTimer; now: Date }): ReactNode {
  const recent = inLastHour(timer.contractions, now);
  const latest = recent.at(-1);
  const lastEnded = recent.findLast(({ endedAt }) => endedAt);
  const gap = recentGapMs(recent);
  const resting = latest ? words.sinceLast : words.ready;
  return (
    <Card>
      <View accessible role="timer" className="items-center gap-1 py-2">
        <Text variant="label" color={timer.isRunning ? 'rose' : 'caption'}>
          {timer.isRunning ? words.lasting : resting}
        </Text>
        <Text variant="hero" color={timer.isRunning ? 'rose' : 'ink'}>
          {formatCountdown(latest ? now.getTime() - Date.parse(latest.startedAt) : 0)}
        </Text>
        <Text variant="caption" className="text-center">
          {words.keepsRunning}
        </Text>
      </View>
      <Divider />
      <Stats
        stats={[
          { label: words.stats.apart, value: gap === null ? words.none : formatCountdown(gap) },
          { label: words.stats.length, value: lastEnded ? formatCountdown(lengthMs(lastEnded, now)) : words.none },
          { label: words.stats.lastHour, value: String(recent.length) },
        ]}
      />
    </Card>
  );
}
