import { metresBetween, type Point } from '@halewise/core/geo/point';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '@/src/device/context';
import type { Permission } from '@/src/device/notifications';

// A phone on a table wanders by this much, which is no reason to search again.
const JITTER_M = 15;

interface Fix {
  /** `lost` is a phone that is allowed to say where it is, and cannot. */
  status: 'finding' | 'undetermined' | 'denied' | 'lost' | 'found';
  position: Point | null;
}

export interface MyPosition extends Fix {
  /** Shows the system's question if it has not been answered, and looks again. Give the reason on screen first. */
  locate(): Promise<void>;
}

const FINDING: Fix = { status: 'finding', position: null };

function nextFix(last: Fix, position: Point | null): Fix {
  if (!position) return { status: 'lost', position };
  return last.position && metresBetween(last.position, position) < JITTER_M ? last : { status: 'found', position };
}

/** Where the phone says it is, when the screen opens and whenever the app returns to the front. It never asks by itself. */
export function useMyPosition(): MyPosition {
  const device = useDevice();
  const [fix, setFix] = useState(FINDING);

  const look = useCallback(
    async (permission: Permission) => {
      if (permission !== 'granted') return setFix({ status: permission, position: null });
      // A phone that was lost looks again quietly, so that a place chosen meanwhile stays on screen.
      setFix((last) => (last.position || last.status === 'lost' ? last : FINDING));
      const position = await device.location.current();
      setFix((last) => nextFix(last, position));
    },
    [device],
  );

  useEffect(() => {
    const lookIfAllowed = (): void => void device.location.permission().then(look);
    lookIfAllowed();
    return device.watchForeground((isInFront) => isInFront && lookIfAllowed());
  }, [device, look]);

  async function locate(): Promise<void> {
    if (fix.status === 'lost') setFix(FINDING);
    await look(await device.location.askPermission());
  }

  return { ...fix, locate };
}
