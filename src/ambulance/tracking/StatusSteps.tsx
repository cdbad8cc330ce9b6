import { OPEN_STATUSES, type RequestStatus } from '@halewise/core/ambulance/status';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Steps } from '@/src/ui/Steps';

const LABELS = OPEN_STATUSES.map((status) => copy.ambulance.statuses[status]);

export function StatusSteps({ status }: { status: RequestStatus }): ReactNode {
  return <Steps labels={LABELS} current={OPEN_STATUSES.indexOf(status)} />;
}
