import { badInput } from '@nogoya/rules';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { notJson, tooDeep } from '../refusals.js';

export const MAX_JSON_BYTES = 256 * 1024;
const MAX_JSON_DEPTH = 16;
const STORABLE_TIME = /^[1-9][\d-]{9}(.[\d:.]+(z|[+-](0\d|1[0-5]).*))?$/i;
const END_OF_TIME = new Date('+010000-01-01T00:00:00Z');
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** The standard formats admit the year 0 and leap seconds, which PostgreSQL or JavaScript lack. */
function storable(format) {
  const { validate } = addFormats.get(format);
  return value => validate(value) && STORABLE_TIME.test(value) && new Date(value) < END_OF_TIME;
}

const createAjv = options =>
  new Ajv({
    removeAdditional: 'all',
    useDefaults: true,
    allowUnionTypes: true,
    formats: { uuid: UUID, date: storable('date'), 'date-time': storable('date-time') },
    ...options,
  });

const exact = createAjv();
const fromText = createAjv({ coerceTypes: true });

/** JSON must have the stated types. What comes in an address is text, and is converted. */
export const compileShape = (shape, { inAddress = false } = {}) =>
  (inAddress ? fromText : exact).compile(shape);

const fieldMissing = badInput('field_missing', {
  fr: ({ field }) => `Le champ « ${field} » est obligatoire.`,
  en: ({ field }) => `The field "${field}" is required.`,
});
const fieldInvalid = badInput('field_invalid', {
  fr: ({ field, expected }) => `Le champ « ${field} » n’est pas valide (attendu : ${expected}).`,
  en: ({ field, expected }) => `The field "${field}" is not valid (expected: ${expected}).`,
});

function expectationOf({ keyword, params }) {
  if (params.limit !== undefined)
    return `${/^max/.test(keyword) ? 'maximum' : 'minimum'} ${params.limit}`;
  return [params.allowedValues ?? params.format ?? params.type ?? params.pattern ?? keyword]
    .flat()
    .join(', ');
}

/** Words the first of Ajv's errors as a refusal that names the field. */
export function shapeRefusal([error]) {
  const path = error.instancePath.split('/').slice(1);
  if (error.keyword === 'required') {
    return fieldMissing({ field: [...path, error.params.missingProperty].join('.') });
  }
  return fieldInvalid({ field: path.join('.') || 'body', expected: expectationOf(error) });
}

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => isDeeperThan(depth - 1, inner)));

export function readJson(source) {
  let value;
  try {
    value = JSON.parse(source);
  } catch {
    throw notJson();
  }
  if (isDeeperThan(MAX_JSON_DEPTH, value)) throw tooDeep({ max: MAX_JSON_DEPTH });
  return value;
}
