import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import { trackingStandIn } from '../../stand-ins/tracking';
import { location } from './location';

export const tracking = trackingStandIn();

setInterval(async () => {
  const point = await location.current();
  if (point) await tracking.report({ ...point, at: new Date().toISOString() });
}, UPDATE_EVERY_MS);
