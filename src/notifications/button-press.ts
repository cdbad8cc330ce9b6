import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { NOTICE_BUTTONS, type ButtonPress } from '@/src/device/notifications';
import { useLocalValue, useServices } from '@/src/store/hooks';
import { defineLocalValue, selectLocalValue } from '@/src/store/local-values';

/** A press waits here for its screen. It is kept out of the address, where a link from anywhere could forge it. */
export const waitingPress = defineLocalValue(
  'waitingPress',
  z.object({ button: z.enum(NOTICE_BUTTONS), subject: z.string(), shownAt: z.string() }).nullable(),
  null,
);

/** For the screen that a notice with buttons opens. Each press is handled once, even if that screen is open twice. */
export function useButtonPress(handle: (press: ButtonPress) => void): void {
  const { store } = useServices();
  const [press, setPress] = useLocalValue(waitingPress);
  const onPress = useEffectEvent(handle);

  useEffect(() => {
    if (!press || selectLocalValue(store.getState(), waitingPress) !== press) return;
    setPress(null);
    onPress(press);
  }, [press, setPress, store]);
}
