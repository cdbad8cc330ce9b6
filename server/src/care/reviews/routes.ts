import { review, reviewInput, reviewSummary, reviewTarget } from '@halewise/core/care/review';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import type { App } from '../../http/app';
import type { ServerParts } from '../../parts';
import { pageOfRatings } from '../../ratings/queries';
import { deleteReview, summariseReviews, writeReview } from './queries';
import { reviewsOf } from './rating';

const PATH = '/reviews/:targetType/:targetId';
const summary = { params: reviewTarget, response: { 200: reviewSummary } };

export function reviewRoutes(app: App, { db, now }: ServerParts): void {
  app.get(
    PATH,
    {
      config: { roles: ['patient'] },
      schema: { params: reviewTarget, querystring: pageQuery, response: { 200: pageOf(review) } },
    },
    ({ params, query }) => pageOfRatings(db, reviewsOf(params), query),
  );

  app.get(`${PATH}/summary`, { config: { roles: ['patient'] }, schema: summary }, ({ user, params }) =>
    summariseReviews(db, user.id, params),
  );

  app.put(
    PATH,
    { config: { roles: ['patient'] }, schema: { ...summary, body: reviewInput } },
    ({ user, params, body }) => writeReview(db, user.id, params, body, now()),
  );

  app.delete(PATH, { config: { roles: ['patient'] }, schema: summary }, ({ user, params }) =>
    deleteReview(db, user.id, params),
  );
}
