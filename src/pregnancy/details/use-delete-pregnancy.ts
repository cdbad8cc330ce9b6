import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { router } from 'expo-router';
import { useServices } from '@/src/store/hooks';

/** Deletes a pregnancy and goes back to the hub. */
export function useDeletePregnancy(): (id: string) => Promise<void> {
  const { logs } = useServices();

  return async (id) => {
    await logs.remove(pregnancyLog, id);
    router.dismissTo('/pregnancy');
  };
}
