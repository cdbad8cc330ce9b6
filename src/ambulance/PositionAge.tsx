import type { Position } from '@halewise/core/ambulance/dispatch';
import { MINUTE_MS, SECOND_MS } from '@halewise/core/time/durations';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatAge } from '@/src/i18n/format';
import { Icon } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';

const words = copy.ambulance.tracking;

export function formatPositionAge({ at }: Position, now: Date): string {
  const ageMs = Math.max(0, now.getTime() - Date.parse(at));
  return ageMs < MINUTE_MS ? words.secondsAgo(Math.floor(ageMs / SECOND_MS)) : formatAge(at, now);
}

/** The pill over a map that says how old the crew's position is. */
export function PositionAge({ position, now, isLost }: { position: Position; now: Date; isLost: boolean }): ReactNode {
  const look = isLost ? 'border-caution bg-caution-tint' : 'border-line bg-card';
  return (
    <View className={`min-h-[38px] shrink flex-row items-center gap-1.5 rounded-sheet border px-3.5 ${look}`}>
      <Icon icon={isLost ? WifiOff : Radio} color={isLost ? 'caution' : 'accent'} size={15} />
      <Text variant="label" color={isLost ? 'caution' : 'ink'} className="shrink" maxFontSizeMultiplier={1.3}>
        {words.updated(formatPositionAge(position, now))}
      </Text>
    </View>
  );
}
