import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { languageOf } from './language.js';
import { notFound } from './refusals.js';
import { toFastifyRoute } from './routes.js';
import { toRefusal } from './toRefusal.js';
import { compileShape, MAX_JSON_BYTES, readJson, shapeRefusal } from './validation.js';

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Nogoya', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

const openApiRoute = {
  method: 'GET',
  url: '/openapi.json',
  summary: 'This document',
  access: ['public'],
  handle: (ctx, request) => request.server.swagger(),
};

function refuse(error, request, reply) {
  const refusal = toRefusal(error, request.log);
  return reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.bodyIn(languageOf(request)));
}

export async function createHttp({ settings, clock, log, routes, ...routeParts }) {
  const app = Fastify({
    loggerInstance: log,
    // Fastify's own lines hold the address, and so search words, codes and signed links.
    logController: new Fastify.LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: refuse,
    schemaErrorFormatter: (errors, part) => (part === 'params' ? notFound() : shapeRefusal(errors)),
  });

  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Nogoya-Time'],
  });
  await app.register(swagger, { openapi: OPENAPI });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, async (request, body) =>
    body ? readJson(body) : {},
  );
  app.setValidatorCompiler(({ schema, httpPart }) =>
    compileShape(schema, { inAddress: httpPart !== 'body' }),
  );
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound(), request, reply));
  app.decorateRequest('ctx', null);
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('Nogoya-Time', clock.now().toISOString()).header('Cache-Control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  for (const route of [openApiRoute, ...routes]) app.route(toFastifyRoute(route, routeParts));
  return app;
}
