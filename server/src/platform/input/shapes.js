/** The words that requests, answers and frames are described with. Each is a JSON Schema. */

export const text = { type: 'string' };
/** Text that no reader cleans, so it may not hold the one character that PostgreSQL refuses. */
export const verbatim = { type: 'string', pattern: '^[^\\x00]*$' };
export const flag = { type: 'boolean' };
export const number = { type: 'number' };
export const uuid = { type: 'string', format: 'uuid' };
export const instant = { type: 'string', format: 'date-time' };
export const day = { type: 'string', format: 'date' };
export const whole = { type: 'integer', minimum: 0, maximum: 2 ** 31 - 1 };
export const serial = { ...whole, maximum: Number.MAX_SAFE_INTEGER };

export const oneOf = values => ({
  type: typeof values[0] === 'number' ? 'integer' : 'string',
  enum: values,
});

export const nullable = shape => ({
  ...shape,
  type: [shape.type, 'null'].flat(),
  ...(shape.enum && { enum: [...shape.enum, null] }),
});

export const arrayOf = (items, bounds) => ({ type: 'array', items, ...bounds });

/** What a client sends: the fields it must give, then those it may. Any other field is dropped. */
export const fields = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
});

/** What the server answers. A field that is not named here is never sent. */
export const record = properties => ({ type: 'object', properties });

export const listOf = (item, more) =>
  record({ items: arrayOf(item), nextCursor: nullable(text), ...more });

export const byId = fields({ id: uuid });

export const pageQuery = filters => fields({}, { cursor: text, ...filters });
