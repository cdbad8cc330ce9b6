import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';

/** Opens the screen that a tapped notification names. */
export function NoticeTaps(): ReactNode {
  const { notifications } = useDevice();
  useEffect(() => notifications.watchResponses(({ url }) => router.navigate(url)), [notifications]);
  return null;
}
