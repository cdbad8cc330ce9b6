import { SECOND_MS } from '@halewise/core/time/durations';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { TOWN_CENTRE } from '../town/centre';
import { location, PERMISSIONS } from './stand-ins/location';

const ACCESS_LABELS = {
  granted: 'Location allowed',
  undetermined: 'Location not asked yet',
  denied: 'Location denied',
};
// A loop about a kilometre across, at about 40 km/h.
const LOOP_DEGREES = 0.005;
const RADIANS_A_SECOND = 0.02;

function driveInALoop(): () => void {
  let angle = 0;
  const timer = setInterval(() => {
    angle += RADIANS_A_SECOND;
    location.position.set({
      lat: TOWN_CENTRE.lat + LOOP_DEGREES * Math.sin(angle),
      lng: TOWN_CENTRE.lng + LOOP_DEGREES * (1 - Math.cos(angle)),
    });
  }, SECOND_MS);
  return () => clearInterval(timer);
}

export function LocationControls(): ReactNode {
  const access = useSyncExternalStore(location.access.watch, location.access.get);
  const [isMoving, setIsMoving] = useState(false);
  useEffect(() => (isMoving ? driveInALoop() : undefined), [isMoving]);

  return (
    <>
      {PERMISSIONS.map((permission) => (
        <label key={permission}>
          <input type="radio" checked={access === permission} onChange={() => location.access.set(permission)} />{' '}
          {ACCESS_LABELS[permission]}
        </label>
      ))}
      <label>
        <input type="checkbox" checked={isMoving} onChange={() => setIsMoving(!isMoving)} /> Drive around town
      </label>
    </>
  );
}
