import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { SECOND } from '@nogoya/rules';
import Fastify from 'fastify';
import { compileShape, MAX_JSON_BYTES, readJson, shapeRefusal } from '../input/validation.js';
import { notFound } from '../refusals.js';
import { toRefusal } from '../toRefusal.js';
import { addHeaders } from './headers.js';
import { languageOf } from './language.js';
import { completeDocument } from './openApi.js';
import { createRequestLimit } from './requestLimit.js';
import { toFastifyRoute } from './routes.js';

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Nogoya', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

const COMPRESSION = {
  encodings: ['gzip'],
  // A compressed request could grow far past the limit on bodies.
  globalDecompression: false,
  threshold: 512,
  zlibOptions: { level: 3 },
  // Up to this size, handing the work to another thread costs more than doing it.
  syncThreshold: 64 * 1024,
};

function withOpenApi(routes) {
  let document;
  const all = [
    {
      method: 'GET',
      url: '/openapi.json',
      summary: 'This document',
      access: ['public'],
      response: { type: 'object', additionalProperties: true },
      handle: (ctx, request) => (document ??= completeDocument(request.server.swagger(), all)),
    },
    ...routes,
  ];
  return all;
}

function refuse(error, request, reply) {
  // A client that drops in the middle of an answer is no fault, and cannot be told anything.
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE' && request.socket.destroyed)
    return reply.hijack();
  const refusal = toRefusal(error, request.log);
  const { retryAt } = refusal.details;
  if (retryAt) reply.header('Retry-After', Math.ceil((retryAt - request.ctx.clock.now()) / SECOND));
  return reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.bodyIn(languageOf(request)));
}

/** Node's own stop waits for a connection that has said nothing yet, or whose answer ends meanwhile. */
function releaseIdleAtStop(app) {
  const open = new Set();
  app.server.on('connection', socket => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
  });
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
  });
}

export async function createHttp({ settings, clock, log, metrics, routes, ...routeParts }) {
  const app = Fastify({
    loggerInstance: log,
    // Fastify's own lines hold the address, and so search words, codes and signed links.
    logController: new Fastify.LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: refuse,
    schemaErrorFormatter: (errors, part) => (part === 'params' ? notFound() : shapeRefusal(errors)),
  });

  await app.register(compress, COMPRESSION);
  // A phone sends no origin, and is spared these headers.
  await app.register(cors, {
    delegator: async ({ headers }) => ({
      origin: settings.corsOrigins.includes(headers.origin),
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Nogoya-Time', 'Retry-After'],
    }),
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
  releaseIdleAtStop(app);
  app.addHook('onSend', addHeaders(clock));
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
    metrics.requests.observe(labels, elapsedTime / SECOND);
    log.info({ ...labels, ms: Math.round(elapsedTime) });
    done();
  });

  const parts = { ...routeParts, admit: createRequestLimit() };
  for (const route of withOpenApi(routes)) app.route(toFastifyRoute(route, parts));
  return app;
}
