import { hold, slot, slotEdit } from '@halewise/core/care/slot';
import { patternResult, weeklyPattern } from '@halewise/core/care/weekly-pattern';
import { idParams } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import type { App } from '../../http/app';
import type { ServerParts } from '../../parts';
import { holdSlot, releaseHold } from './holds';
import { addSlots } from './pattern';
import { editSlot, freeSlots, removeUnusedSlots, scheduleOf } from './queries';

const slotList = { params: idParams, querystring: pageQuery, response: { 200: pageOf(slot) } };

export function slotRoutes(app: App, { db, now }: ServerParts): void {
  app.get('/doctors/:id/slots', { config: { roles: ['patient'] }, schema: slotList }, ({ user, params, query }) =>
    freeSlots(db, params.id, query, { userId: user.id, now: now() }),
  );

  app.post(
    '/slots/:id/hold',
    { config: { roles: ['patient'] }, schema: { params: idParams, response: { 200: hold } } },
    ({ user, params }) => holdSlot(db, params.id, { userId: user.id, now: now() }),
  );

  app.delete(
    '/slots/:id/hold',
    { config: { roles: ['patient'] }, schema: { params: idParams } },
    async ({ user, params }, reply) => {
      await releaseHold(db, params.id, user.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/workplace/doctors/:id/slots',
    { config: { roles: ['staff'] }, schema: slotList },
    ({ user, params, query }) => scheduleOf(db, user, params.id, query, now()),
  );

  app.post(
    '/workplace/doctors/:id/slots',
    {
      config: { roles: ['staff'] },
      schema: { params: idParams, body: weeklyPattern, response: { 200: patternResult } },
    },
    ({ user, params, body }) => addSlots(db, user, params.id, body, now()),
  );

  app.delete(
    '/workplace/doctors/:id/slots',
    { config: { roles: ['staff'] }, schema: { params: idParams } },
    async ({ user, params }, reply) => {
      await removeUnusedSlots(db, user, params.id, now());
      return reply.code(204).send();
    },
  );

  app.patch(
    '/slots/:id',
    { config: { roles: ['staff'] }, schema: { params: idParams, body: slotEdit, response: { 200: slot } } },
    ({ user, params, body }) => editSlot(db, user, params.id, body, now()),
  );
}
