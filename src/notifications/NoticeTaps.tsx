import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { useLocalValue } from '@/src/store/hooks';
import { waitingPress } from './button-press';

/** Opens the screen that a tapped notification names, and hands it the press of a button. */
export function NoticeTaps(): ReactNode {
  const { notifications } = useDevice();
  const [, setPress] = useLocalValue(waitingPress);

  // A tap that started the app waits for the move to the first screen, which would otherwise undo its own.
  const isStarting = usePathname() === '/';

  useEffect(() => {
    if (isStarting) return;
    return notifications.watchResponses(({ url, press }) => {
      if (press) setPress(press);
      router.navigate(url);
    });
  }, [isStarting, notifications, setPress]);
  return null;
}
