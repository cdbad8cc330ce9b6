import { area } from '@halewise/core/geo/area';
import type { Feature } from '../feature';
import { notFound } from '../http/refusal';
import { tileRequest } from './tile-source';

const ONE_WEEK_S = 7 * 24 * 60 * 60;

// Open to anyone, because a phone's map view cannot send a header.
export const tilesFeature: Feature = {
  routes(app, { tiles }) {
    app.get('/tiles/region', { config: { roles: 'anyone' }, schema: { response: { 200: area } } }, () => tiles.region);

    app.get(
      '/tiles/:theme/:z/:x/:y.png',
      { config: { roles: 'anyone' }, schema: { params: tileRequest } },
      async (request, reply) => {
        const image = await tiles.read(request.params);
        if (!image) throw notFound('tile');
        return reply.type(tiles.mime).header('cache-control', `public, max-age=${ONE_WEEK_S}`).send(image);
      },
    );
  },
};
