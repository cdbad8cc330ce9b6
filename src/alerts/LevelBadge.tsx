import { directionOf } from '@halewise/core/vitals/alerts';
import type { Reading } from '@halewise/core/vitals/reading';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';

export function LevelBadge({ reading }: { reading: Reading }): ReactNode {
  if (reading.alertLevel === 'none') return <Badge label={copy.alerts.inRange} />;
  const direction = directionOf(reading);
  const icon = direction === 'high' ? ArrowUp : ArrowDown;
  if (reading.alertLevel === 'critical') return <Badge tone="critical" icon={icon} label={copy.alerts.critical} />;
  return <Badge tone="danger" icon={icon} label={copy.alerts.directions[direction]} />;
}
