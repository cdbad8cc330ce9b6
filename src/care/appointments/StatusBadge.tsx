import type { AppointmentStatus } from '@halewise/core/care/appointment';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge, type BadgeTone } from '@/src/ui/Badge';

const TONES: Record<AppointmentStatus, BadgeTone> = {
  requested: 'caution',
  confirmed: 'blue',
  completed: 'accent',
  declined: 'danger',
  missed: 'danger',
  cancelled: 'neutral',
  lapsed: 'neutral',
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  return (
    <Badge label={copy.care.statuses[status]} tone={TONES[status]} icon={status === 'completed' ? Check : undefined} />
  );
}
