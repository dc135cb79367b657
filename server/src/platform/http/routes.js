import { Refusal } from '@nogoya/rules';
import { record, text, uuid } from '../input/shapes.js';
import { compileShape } from '../input/validation.js';
import { forbidden } from '../refusals.js';
import { checkAppVersion } from './appVersion.js';
import { languageOf } from './language.js';

const REFUSAL = {
  ...record({ code: text, message: text }),
  additionalProperties: true,
  description: 'Any other refusal. `components.responses` lists the codes of each status',
};

const isId = compileShape(uuid);

const bearerOf = request => request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';

/**
 * An operation is `{ method, url, summary, access, params, query, body, response, handle }`.
 * `access` lists 'public', or the roles that may call: 'patient', 'doctor', 'staff'.
 * `handle(ctx, request, reply)` gives the answer, or nothing for a 204. `options` go to Fastify.
 * One that `isForAnyApp` also serves an app under the minimum version.
 */
export function toFastifyRoute(operation, { newContext, admit, authenticate, logStaffAction }) {
  const {
    method,
    url,
    summary,
    description,
    hidden,
    access,
    params,
    query,
    body,
    response,
    handle,
    options,
  } = operation;
  const isPublic = access.includes('public');

  const audit = ({ ctx }, subjectId, outcome = '') =>
    ctx?.caller?.role === 'staff' &&
    logStaffAction(ctx, `${method} ${url}${outcome}`, isId(subjectId) ? subjectId : null);

  return {
    method,
    url,
    config: { swagger: { exposeHeadRoute: method === 'HEAD' } },
    schema: {
      summary,
      description,
      hide: hidden,
      'x-access': access,
      security: isPublic ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response && { 200: response }), '4xx': REFUSAL, '5xx': REFUSAL },
    },

    // Before the body is read, so that a stranger cannot make the server take one in.
    async onRequest(request) {
      const ctx = newContext({ language: languageOf(request), address: request.ip });
      request.ctx = ctx;
      await admit(ctx);
      if (isPublic) return;
      ctx.caller = await authenticate(ctx, bearerOf(request));
      if (!access.includes(ctx.caller.role)) throw forbidden();
      if (ctx.caller.role === 'patient' && !operation.isForAnyApp) checkAppVersion(ctx, request);
    },

    preValidation(request, reply, done) {
      if (body) request.body ??= {};
      done();
    },

    async handler(request, reply) {
      const { ctx } = request;
      // A body can be slow to arrive, and a deadline is judged when the request is whole.
      ctx.now = ctx.clock.now();
      const answer = await handle(ctx, request, reply);
      await audit(request, request.params.id ?? answer?.id);
      return answer === undefined && !reply.sent ? reply.code(204).send() : answer;
    },

    async onError(request, reply, error) {
      if (error instanceof Refusal)
        await audit(request, request.params.id, ` refused: ${error.code}`);
    },

    ...options,
  };
}
