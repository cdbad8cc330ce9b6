import { postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { router } from 'expo-router';
import { useServices } from '@/src/store/hooks';
import { useEntries } from '@/src/store/logs/hooks';

/** Deletes a pregnancy with its postnatal checks, which do not hang from it, and goes back to the hub. */
export function useDeletePregnancy(): (id: string) => Promise<void> {
  const { logs } = useServices();
  const checks = useEntries(postnatalLog);
  return async (id) => {
    const ownChecks = checks.filter(({ pregnancyId }) => pregnancyId === id);
    await Promise.all([
      ...ownChecks.map((check) => logs.remove(postnatalLog, check.id)),
      logs.remove(pregnancyLog, id),
    ]);
    router.dismissTo('/pregnancy');
  };
}
