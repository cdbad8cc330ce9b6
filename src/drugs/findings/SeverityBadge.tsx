import type { Severity } from '@halewise/core/drugs/interaction';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';
import type { Glyph } from '@/src/ui/Icon';
import type { Tone } from '@/src/ui/tokens';

export const SEVERITY_LOOKS: Record<Severity, { tone: Tone; icon: Glyph }> = {
  major: { tone: 'danger', icon: OctagonAlert },
  moderate: { tone: 'caution', icon: TriangleAlert },
  minor: { tone: 'blue', icon: Info },
};

export function SeverityBadge({ severity }: { severity: Severity }): ReactNode {
  return <Badge label={copy.drugs.findings.severities[severity]} {...SEVERITY_LOOKS[severity]} />;
}
