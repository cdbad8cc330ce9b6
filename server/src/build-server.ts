import type { ServerOptions } from 'node:https';
import swagger from '@fastify/swagger';
import fastify, { LogController, type FastifyBaseLogger, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { guardRoutes } from './auth/access';
import { features } from './features';
import type { App } from './http/app';
import { enforceContracts } from './http/contracts';
import { answerError } from './http/error-handler';
import { notFound } from './http/refusal';
import type { ServerParts } from './parts';

export interface Transport {
  https?: ServerOptions;
  /** The addresses of the proxies whose word on the caller's address is taken. */
  trustProxy?: string;
}

const MAX_BODY_BYTES = 2 * 1024 * 1024;

// OWASP's list for an API that serves no pages.
const PROTECTIVE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export async function buildServer(parts: ServerParts, transport: Transport = {}): Promise<App> {
  const loggerInstance: FastifyBaseLogger = parts.logger;
  const options: FastifyServerOptions = {
    ...transport,
    loggerInstance,
    // Fastify's own request log quotes the address, which may hold a search term or a position.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
  };
  const app: App = fastify(options).withTypeProvider();

  enforceContracts(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(PROTECTIVE_HEADERS);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });

  await app.register(swagger, {
    openapi: {
      info: { title: 'Halewise', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });

  guardRoutes(app, parts);
  for (const feature of features) await feature.routes(app, parts);
  return app;
}
