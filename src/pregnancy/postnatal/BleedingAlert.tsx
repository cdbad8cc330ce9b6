import { isBleedingHeavily, postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { useEntries } from '@/src/store/logs/hooks';

export function HeavyBleedingCard(): ReactNode {
  return <CriticalCard label={copy.pregnancy.signs.label} {...copy.pregnancy.postnatal.heavyBleeding} />;
}

export function BleedingAlert(): ReactNode {
  return isBleedingHeavily(useEntries(postnatalLog), useToday()) && <HeavyBleedingCard />;
}
