import { pageOf } from '@halewise/core/contracts/page';
import { allergen, allergenQuery } from '@halewise/core/drugs/allergen';
import { drugMatch, drugPage, drugParams, drugQuery, fullLabel } from '@halewise/core/drugs/drug';
import { checkInput, checkResult } from '@halewise/core/drugs/interaction';
import { review, reviewInput } from '@halewise/core/drugs/review';
import { role } from '@halewise/core/users/user';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { searchAllergens } from './checks/allergens';
import { checkInteractions } from './checks/check';
import { reviewMedicines } from './checks/review';
import { currentDirectory } from './directory/current';
import { readDrugPage, readFullLabel } from './directory/page';
import { listDrugs } from './directory/search';

const everyRole = { roles: role.options };

export function drugRoutes(app: App, { db }: ServerParts): void {
  app.get(
    '/drugs',
    { config: everyRole, schema: { querystring: drugQuery, response: { 200: pageOf(drugMatch) } } },
    async ({ query }) => listDrugs(await currentDirectory(db), query),
  );

  app.get(
    '/drugs/:id',
    { config: everyRole, schema: { params: drugParams, response: { 200: drugPage } } },
    ({ params }) => readDrugPage(db, params.id),
  );

  app.get(
    '/drugs/:id/label',
    { config: everyRole, schema: { params: drugParams, response: { 200: fullLabel } } },
    ({ params }) => readFullLabel(db, params.id),
  );

  app.post(
    '/interactions/check',
    { config: everyRole, schema: { body: checkInput, response: { 200: checkResult } } },
    ({ body }) => checkInteractions(db, body.drugIds),
  );

  app.post(
    '/medicine-reviews',
    { config: { roles: ['patient'] }, schema: { body: reviewInput, response: { 200: review } } },
    ({ body }) => reviewMedicines(db, body),
  );

  app.get(
    '/allergens',
    { config: { roles: ['patient'] }, schema: { querystring: allergenQuery, response: { 200: pageOf(allergen) } } },
    async ({ query }) => ({ items: searchAllergens(await currentDirectory(db), query.q), nextCursor: null }),
  );
}
