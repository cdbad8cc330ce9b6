import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { id } from '@halewise/core/contracts/fields';
import { fileKeys, fileRef } from '@halewise/core/files/file';
import { HOUR_MS } from '@halewise/core/time/durations';
import { role } from '@halewise/core/users/user';
import { z } from 'zod';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { countAgainst, type RateLimit } from '../rate-limits/rate-limit';
import { openFile } from './download';
import { sentFile } from './sent-file';
import { renewUploads, storeUpload } from './upload';

const UPLOADS: RateLimit = { name: 'uploads', max: 300, windowMs: HOUR_MS };
const keyed = z.object({ key: id });

export async function fileRoutes(app: App, parts: ServerParts): Promise<void> {
  await app.register(async (uploads: App) => {
    await uploads.register(multipart);
    uploads.post(
      '/files',
      { config: { roles: ['patient', 'staff'] }, schema: { querystring: keyed.partial(), response: { 200: fileRef } } },
      async (request) => {
        await countAgainst(parts, UPLOADS, request.user.id);
        return storeUpload(parts, request.user.id, request.query.key ?? randomUUID(), sentFile(request));
      },
    );
  });

  app.post(
    '/files/missing',
    { config: { roles: ['patient'] }, schema: { body: fileKeys, response: { 200: fileKeys } } },
    async (request) => ({ keys: await renewUploads(parts, request.user.id, request.body.keys) }),
  );

  app.get(
    '/files/:key',
    { config: { roles: role.options }, schema: { params: keyed }, exposeHeadRoute: false },
    async (request, reply) => {
      const { mime, sizeBytes, content } = await openFile(parts, request.user, request.params.key);
      return reply
        .type(mime)
        .headers({ 'content-length': sizeBytes, 'content-disposition': 'attachment' })
        .send(content);
    },
  );
}
