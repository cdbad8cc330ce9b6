import { directionOf } from '@halewise/core/vitals/alerts';
import type { Finding } from '@halewise/core/vitals/judge';
import type { Reading } from '@halewise/core/vitals/reading';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';

export function FindingBadge({ finding }: { finding: Pick<Finding, 'level' | 'direction'> | null }): ReactNode {
  if (!finding) return <Badge label={copy.alerts.inRange} />;
  const icon = finding.direction === 'high' ? ArrowUp : ArrowDown;
  if (finding.level === 'critical') return <Badge tone="critical" icon={icon} label={copy.alerts.critical} />;
  return <Badge tone="danger" icon={icon} label={copy.alerts.directions[finding.direction]} />;
}

export function LevelBadge({ reading }: { reading: Reading }): ReactNode {
  const level = reading.alertLevel;
  return <FindingBadge finding={level === 'none' ? null : { level, direction: directionOf(reading) }} />;
}
