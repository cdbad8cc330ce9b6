import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import { trackingStandIn } from '../../stand-ins/tracking';
import { location } from './location';

export const tracking = trackingStandIn();

setInterval(async () => {
  const fix = await location.current();
  if (fix) await tracking.report({ ...fix.point, at: new Date().toISOString() });
}, UPDATE_EVERY_MS);
