import type { ServerOptions } from 'node:https';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, { LogController, type FastifyBaseLogger, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { guardRoutes } from './auth/access';
import { features } from './features';
import type { App } from './http/app';
import { answerError } from './http/error-handler';
import { notFound } from './http/refusal';
import type { ServerParts } from './parts';

export interface Transport {
  https?: ServerOptions;
  /** The addresses of the proxies whose word on the caller's address is taken. */
  trustProxy?: string;
}

const MAX_BODY_BYTES = 2 * 1024 * 1024;

export async function buildServer(parts: ServerParts, transport: Transport = {}): Promise<App> {
  const loggerInstance: FastifyBaseLogger = parts.logger;
  const options: FastifyServerOptions = {
    ...transport,
    loggerInstance,
    // Fastify's own request log quotes the address, which may hold a search term or a position.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  };
  const app: App = fastify(options).withTypeProvider();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });

  await app.register(helmet);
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
