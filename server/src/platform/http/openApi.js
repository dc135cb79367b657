import { STATUS_CODES } from 'node:http';
import { APP_VERSION_HEADER, listRefusals } from '@nogoya/rules';
import { fields, instant, text, whole } from '../input/shapes.js';

const MEANINGS = {
  400: 'The request, or something typed in it, cannot be read.',
  401: 'The token is missing, expired or revoked. A patient’s is renewed by `POST /auth/refresh`.',
  403: 'This caller may not do this.',
  404: 'It does not exist, or is somebody else’s.',
  409: 'It does not fit the record’s present state.',
  426: `The patient’s app, by its \`${APP_VERSION_HEADER}\` header, is too old.`,
  429: 'A limit was reached. Wait until `retryAt`.',
  500: 'The server’s own fault.',
  503: 'Something that the server needs is down. Wait until `retryAt`, if given.',
};

const BYTES = { type: 'string', format: 'binary' };

/** The OpenAPI `content` of a body in any of these media types. */
export const contentOf = (types, schema = BYTES) =>
  Object.fromEntries([types].flat().map(type => [type, { schema }]));

export const refusalsWith = statuses =>
  Object.fromEntries(
    statuses.map(status => [status, { $ref: `#/components/responses/${status}` }]),
  );

function describeStatus(status) {
  const refusals = listRefusals().filter(one => one.status === status);
  const codes = [...new Set(refusals.map(({ code }) => code))].sort();
  const lineOf = code => {
    const { en } = refusals.find(one => one.code === code).wording;
    return `- \`${code}\`${typeof en === 'string' ? `: ${en}` : ''}`;
  };
  return {
    description: [MEANINGS[status] ?? STATUS_CODES[status], '', ...codes.map(lineOf)].join('\n'),
    headers: { 'Retry-After': { description: 'Seconds until `retryAt`', schema: whole } },
    content: contentOf('application/json', {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string', enum: codes },
        message: { ...text, description: 'For the user, in the language of `Accept-Language`' },
        retryAt: instant,
      },
      additionalProperties: true,
    }),
  };
}

function usualStatusesOf({ method, access, params, query, body, isForAnyApp }) {
  const isPublic = access.includes('public');
  const isUsual = {
    400: query || body,
    401: !isPublic,
    403: !isPublic,
    404: params,
    409: method !== 'GET',
    426: access.includes('patient') && !isForAnyApp,
    429: true,
    500: true,
  };
  return Object.keys(isUsual).filter(status => isUsual[status]);
}

function successOf({ response, answers }) {
  if (response) return {};
  return answers
    ? { 200: { description: 'Success', content: contentOf(answers) } }
    : { 204: { description: 'Done' } };
}

/**
 * Adds to the document that the shapes give what they cannot say: every refusal, and the bodies that
 * are not JSON. An operation's `answers` are the media types of such an answer, and its `openApi`
 * holds any further fields, where a status that is `undefined` is taken out.
 */
export function completeDocument(generated, operations) {
  const document = structuredClone(generated);
  const statuses = [...new Set(listRefusals().map(({ status }) => status))];
  document.components.responses = Object.fromEntries(
    statuses.map(status => [status, describeStatus(status)]),
  );

  for (const operation of operations.filter(({ hidden }) => !hidden)) {
    const path = document.paths[operation.url.replace(/:(\w+)/g, '{$1}')];
    const described = path[operation.method.toLowerCase()];
    const { parameters = [], responses, ...more } = operation.openApi ?? {};
    Object.assign(described, more, {
      parameters: [...(described.parameters ?? []), ...parameters],
      responses: {
        ...described.responses,
        ...successOf(operation),
        ...refusalsWith(usualStatusesOf(operation)),
        ...responses,
      },
    });
  }
  return document;
}

/** The `openApi` of an operation that takes a `file` in a form, beside the fields of `shape`. */
export const takingFile = (shape = fields({})) => ({
  requestBody: {
    required: true,
    content: contentOf('multipart/form-data', {
      ...shape,
      properties: { ...shape.properties, file: BYTES },
      required: [...shape.required, 'file'],
    }),
  },
  responses: refusalsWith([400, 413, 415, 503]),
});
