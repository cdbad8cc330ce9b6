import type { ReactNode } from 'react';
import { unreachable } from '@/src/api/api-error';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { RetryBanner } from '@/src/ui/RetryBanner';
import { Skeleton } from '@/src/ui/Skeleton';

/** Wraps an empty state, so that a log that has not been pulled yet never looks like an empty one. */
export function WhenHistoryKnown({ children }: { children: ReactNode }): ReactNode {
  const { sync } = useServices();
  const { hasHistory, hasSyncFailed, isOnline } = useAppSelector((state) => state.status);
  if (hasHistory) return children;
  return hasSyncFailed || !isOnline ? <RetryBanner error={unreachable()} onRetry={sync.run} /> : <Skeleton />;
}
