import { pointBetween } from '@halewise/core/geo/area';
import type { Point } from '@halewise/core/geo/point';
import { SECOND_MS } from '@halewise/core/time/durations';
import { useEffect, useEffectEvent, useState } from 'react';

/** Where to draw a pin that takes this long to reach each new point. */
export function useGlidingPoint({ lat, lng }: Point, seconds = 0): Point {
  const [shown, setShown] = useState({ lat, lng });
  const shownNow = useEffectEvent(() => shown);

  useEffect(() => {
    if (seconds === 0) return;
    const from = shownNow();
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const share = Math.min(1, (performance.now() - startedAt) / (seconds * SECOND_MS));
      setShown(pointBetween(from, { lat, lng }, share));
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, seconds]);

  return seconds === 0 ? { lat, lng } : shown;
}
