import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Row } from '@/src/ui/Row';
import { useStockLevel } from './stock-levels';

const words = copy.reminders.stock;

export function StockRow({ reminderId }: { reminderId: string }): ReactNode {
  const level = useStockLevel(reminderId);
  const isLow = Boolean(level?.lowSince);
  return (
    <Row
      icon={Package}
      tone={isLow ? 'caution' : 'violet'}
      title={level ? words.left(formatNumber(level.left)) : words.start}
      detail={level ? words.lasts(level.daysLeft) : words.startDetail}
      trailing={isLow && <Badge tone="caution" label={words.refill} />}
      onPress={() => router.push(`/reminders/${reminderId}/stock`)}
    />
  );
}
