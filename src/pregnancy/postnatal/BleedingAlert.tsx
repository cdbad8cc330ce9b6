import { isBleedingHeavily, postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { useEntries } from '@/src/store/logs/hooks';
import type { TextButtonProps } from '@/src/ui/TextButton';
import { selectBirths } from '../select';

const { postnatal: words, signs } = copy.pregnancy;

export function HeavyBleedingCard({ actions }: { actions?: TextButtonProps[] }): ReactNode {
  return <CriticalCard label={signs.label} {...words.heavyBleeding} actions={actions} />;
}

export function BleedingAlert(): ReactNode {
  const isHeavy = isBleedingHeavily(useEntries(postnatalLog), useToday());
  const birth = useAppSelector(selectBirths).at(-1);
  if (!isHeavy || !birth) return null;
  const logAgain = { label: words.bleedingEased, onPress: () => router.push(`/pregnancy/check?birthId=${birth.id}`) };
  return <HeavyBleedingCard actions={[logAgain]} />;
}
