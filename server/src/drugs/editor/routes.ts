import { noContent } from '@halewise/core/contracts/fields';
import { pageOf } from '@halewise/core/contracts/page';
import { drugParams } from '@halewise/core/drugs/drug';
import {
  correction,
  correctionInput,
  ingredientName,
  ingredientPair,
  ingredientQuery,
  interactionInput,
  interactionQuery,
  interactionRow,
  sectionParams,
} from '@halewise/core/drugs/editor';
import type { Role, User } from '@halewise/core/users/user';
import type { App } from '../../http/app';
import type { ServerParts } from '../../parts';
import { currentDirectory } from '../directory/current';
import { suggestIngredients } from '../directory/ingredients';
import { correctSection, listCorrections, withdrawCorrection } from './corrections';
import { findPairs, removePair, savePair } from './pairs';
import type { Signature } from './signature';

const config: { roles: Role[] } = { roles: ['moderator'] };

export function editorRoutes(app: App, { db, now }: ServerParts): void {
  const signedBy = (user: User): Signature => ({ editorId: user.id, editedAt: now().toISOString() });

  app.get(
    '/ingredients',
    { config, schema: { querystring: ingredientQuery, response: { 200: pageOf(ingredientName) } } },
    async ({ query }) => {
      const names = suggestIngredients(await currentDirectory(db), query.q);
      return { items: names.map((name) => ({ name })), nextCursor: null };
    },
  );

  app.get(
    '/interactions',
    { config, schema: { querystring: interactionQuery, response: { 200: pageOf(interactionRow) } } },
    ({ query }) => findPairs(db, query),
  );

  app.put(
    '/interactions',
    { config, schema: { body: interactionInput, response: { 200: interactionRow } } },
    ({ body, user }) => savePair(db, body, signedBy(user)),
  );

  app.delete(
    '/interactions',
    { config, schema: { querystring: ingredientPair, response: { 204: noContent } } },
    async ({ query, user }, reply) => {
      await removePair(db, query, signedBy(user));
      return reply.code(204).send();
    },
  );

  app.get(
    '/drugs/:id/corrections',
    { config, schema: { params: drugParams, response: { 200: pageOf(correction) } } },
    async ({ params }) => ({ items: await listCorrections(db, params.id), nextCursor: null }),
  );

  app.put(
    '/drugs/:id/corrections/:section',
    { config, schema: { params: sectionParams, body: correctionInput, response: { 200: correction } } },
    ({ params, body, user }) => correctSection(db, { ...params, ...body }, signedBy(user)),
  );

  app.delete(
    '/drugs/:id/corrections/:section',
    { config, schema: { params: sectionParams, response: { 204: noContent } } },
    async ({ params, user }, reply) => {
      await withdrawCorrection(db, params, signedBy(user));
      return reply.code(204).send();
    },
  );
}
