import { metresBetween, type Point } from '@halewise/core/geo/point';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '@/src/device/context';
import type { Fix } from '@/src/device/location';
import type { Permission } from '@/src/device/notifications';

// A phone on a table wanders by this much, which is no reason to search again.
const JITTER_M = 15;

interface Whereabouts {
  /** `lost` is a phone that is allowed to say where it is, and cannot. */
  status: 'finding' | 'undetermined' | 'denied' | 'lost' | 'found';
  position: Point | null;
  /** How far off the position may be, in metres. */
  marginM?: number;
}

export interface MyPosition extends Whereabouts {
  /** Shows the system's question if it has not been answered, and looks again. Give the reason on screen first. */
  locate(): Promise<void>;
}

const FINDING: Whereabouts = { status: 'finding', position: null };

function afterFix({ position: last }: Whereabouts, fix: Fix | null): Whereabouts {
  if (!fix) return { status: 'lost', position: null };
  const hasMoved = !last || metresBetween(last, fix.point) >= JITTER_M;
  return { status: 'found', position: hasMoved ? fix.point : last, marginM: fix.marginM };
}

/** Where the phone says it is, when the screen opens and whenever the app returns to the front. It never asks by itself. */
export function useMyPosition(): MyPosition {
  const device = useDevice();
  const [whereabouts, setWhereabouts] = useState(FINDING);

  const look = useCallback(
    async (permission: Permission) => {
      if (permission !== 'granted') return setWhereabouts({ status: permission, position: null });
      // A phone that was lost looks again quietly, so that a place chosen meanwhile stays on screen.
      setWhereabouts((last) => (last.position || last.status === 'lost' ? last : FINDING));
      const fix = await device.location.current();
      setWhereabouts((last) => afterFix(last, fix));
    },
    [device],
  );

  useEffect(() => {
    const lookIfAllowed = (): void => void device.location.permission().then(look);
    lookIfAllowed();
    return device.watchForeground((isInFront) => isInFront && lookIfAllowed());
  }, [device, look]);

  async function locate(): Promise<void> {
    if (whereabouts.status === 'lost') setWhereabouts(FINDING);
    await look(await device.location.askPermission());
  }

  return { ...whereabouts, locate };
}
