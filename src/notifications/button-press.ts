import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { NOTICE_BUTTONS, type ButtonPress } from '@/src/device/notifications';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';

/** A press waits here for its screen. It is kept out of the address, where a link from anywhere could forge it. */
export const waitingPress = defineLocalValue(
  'waitingPress',
  z.object({ url: z.string(), button: z.enum(NOTICE_BUTTONS), subject: z.string(), shownAt: z.string() }).nullable(),
  null,
);

/** For the screen that a notice with buttons opens: handles each press once, when that screen is in front. */
export function useButtonPress(handle: (press: ButtonPress) => void): void {
  const [press, setPress] = useLocalValue(waitingPress);
  const pathname = usePathname();
  const onPress = useEffectEvent(handle);

  useEffect(() => {
    if (press?.url !== pathname) return;
    setPress(null);
    onPress(press);
  }, [press, pathname, setPress]);
}
