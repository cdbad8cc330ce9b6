import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { useLocalValue } from '@/src/store/hooks';
import { waitingPress } from './button-press';

/** Opens the screen that a tapped notification names, and hands it the press of a button. */
export function NoticeTaps(): ReactNode {
  const { notifications } = useDevice();
  const [, setPress] = useLocalValue(waitingPress);

  useEffect(
    () =>
      notifications.watchResponses(({ url, press }) => {
        if (press) setPress(press);
        router.navigate(url);
      }),
    [notifications, setPress],
  );
  return null;
}
