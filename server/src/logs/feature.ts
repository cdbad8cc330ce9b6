import { changesPage, changesQuery } from '@halewise/core/logs/changes';
import type { Feature } from '../feature';
import { markRestoredCommand } from './mark-restored';
import { readChanges } from './read';

export const logsFeature: Feature = {
  commands: [markRestoredCommand],
  routes(app, { db }) {
    app.get(
      '/changes',
      { config: { roles: ['patient'] }, schema: { querystring: changesQuery, response: { 200: changesPage } } },
      (request) => readChanges(db, request.user.id, request.query),
    );
  },
};
