import type { VitalType } from '@halewise/core/vitals/measures';
import { router } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useOpenAlerts } from '@/src/alerts/use-open-alerts';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { useDrifts } from './drift';

const words = copy.vitals.drift;

/** An amber notice for each vital that has left its usual range, or for `only` one. A red alert takes its place. */
export function DriftNotices({ only }: { only?: VitalType }): ReactNode {
  const alerted = useOpenAlerts().map(({ type }) => type);
  return useDrifts()
    .filter(({ type }) => !alerted.includes(type) && type === (only ?? type))
    .map(({ type, direction, days }) => (
      <Banner
        key={type}
        tone="caution"
        icon={direction === 'up' ? TrendingUp : TrendingDown}
        title={words.titles[type]}
        message={`${words.why(direction, days)} ${words.next}`}
        onPress={only ? undefined : () => router.push(`/vitals/history/${type}`)}
      />
    ));
}
