import { randomInt } from 'node:crypto';
import { METRES_PER_DEGREE } from '@halewise/core/geo/area';

/** Anywhere far from the demo town, so that tests which share a database do not find each other's toilets. */
export const newSpot = () => ({ lat: randomInt(-30_000, 60_000) / 1000, lng: randomInt(-179_000, 179_000) / 1000 });

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

export const aToilet = (details = {}) => ({ ...newSpot(), name: 'Market', paid: false, accessible: true, ...details });

/** A toilet on a test server, with the person who added it and another who has found it. */
export async function givenToilet(server, details = {}) {
  const [author, visitor] = [await server.newUser(), await server.newUser({ name: 'Lucía Pereira' })];
  const { body: toilet } = await author.post('/toilets', aToilet(details));
  return { author, visitor, toilet, url: `/toilets/${toilet.id}` };
}

export async function namesNear(caller, { lat, lng }, more = {}) {
  const { body } = await caller.get(`/toilets?${new URLSearchParams({ lat, lng, ...more })}`);
  return body.items.map(({ name }) => name);
}

export const report = (caller, kind, itemId, details = {}) =>
  caller.post('/reports', { kind, itemId, reason: 'abusive', ...details });

export const rule = (moderator, itemId, ruling, reason?) =>
  moderator.post(`/reported-items/${itemId}/ruling`, { ruling, reason });
