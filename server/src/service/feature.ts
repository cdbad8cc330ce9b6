import { serviceInfo } from '@halewise/core/service/service-info';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../feature';
import { screenInput } from '../http/screen-input';

const health = z.object({ status: z.literal('ok') });

export const serviceFeature: Feature = {
  routes(app, { db, emergencyNumber }) {
    screenInput(app);

    // The server listens only once the database is prepared, so reaching the database is all that is left to check.
    app.get('/health', { config: { roles: 'anyone' }, schema: { response: { 200: health } } }, async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    });

    app.get('/service', { config: { roles: 'anyone' }, schema: { response: { 200: serviceInfo } } }, () => ({
      emergencyNumber,
    }));

    app.get('/openapi.json', { config: { roles: 'anyone' }, schema: { hide: true } }, () => app.swagger());
  },
};
