import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import { startSession } from '@halewise/server/auth/sessions';
import type { ServerParts } from '@halewise/server/parts';
import { seedUser } from '../demo/seed-user';
import { TEST_DOMAIN } from '../logins';

export interface Input {
  params?: Record<string, string | number>;
  query?: Record<string, string | number>;
  body?: object;
}

export interface Call extends Input {
  /** As the server declares it, such as `GET /records/:id`. */
  route: string;
  token?: string;
}

/** A server that holds the demo. */
export interface Venue extends Pick<ServerParts, 'db' | 'now'> {
  /** Throws unless the call succeeds. */
  send<Answer>(call: Call): Promise<Answer>;
  lastMailedCode(): string | undefined;
}

export interface Visitor {
  user: User;
  call<Answer = { id: string }>(route: string, input?: Input): Promise<Answer>;
  /** Makes a call, and gives the id in its answer as the input for further calls. */
  make(route: string, body: object): Promise<{ params: { id: string } }>;
}

export interface Tour extends Venue, Record<User['role'], Visitor> {
  today: CalendarDate;
}

export interface Listed {
  items: { id: string }[];
}

/** Short enough to be full on little data, so that timings of two sizes compare. */
export const ONE_PAGE = { query: { limit: 20 } };

export const newAddress = (): string => `${randomUUID()}@${TEST_DOMAIN}`;

export function addressOf({ route, params = {}, query = {} }: Call): { method: string; url: string } {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return { method, url: `${path}?${pairs.join('&')}` };
}

/** Signs in to an account. A new address gives a blank one. */
export async function signIn(venue: Venue, email = newAddress()): Promise<Visitor> {
  const user = await seedUser(venue, email, { name: 'Ana Visitor' });
  const token = await startSession(venue.db, user.id, venue.now());
  const call: Visitor['call'] = (route, input) => venue.send({ route, token, ...input });
  return { user, call, make: async (route, body) => ({ params: { id: (await call(route, { body })).id } }) };
}
