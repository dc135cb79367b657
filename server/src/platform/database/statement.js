class Placeholder {
  constructor(index) {
    this.index = index;
  }

  [Symbol.toPrimitive]() {
    throw new TypeError('Compute with this value before giving it to the statement');
  }
}

const shapesTheText = value => value === undefined || value === null || typeof value === 'boolean';

const isGroup = value => value.constructor === Object;

/** Adds to `values` all that a placeholder stands for, and gives a text that names the form. */
function gather(value, values) {
  if (shapesTheText(value)) return String(value);
  if (!isGroup(value)) return `$${values.push(value)}`;
  let form = '';
  for (const name in value) form += `${name}(${gather(value[name], values)})`;
  return form;
}

/** The same value with placeholders, numbered in the order of `gather`. */
function hide(value, values) {
  if (shapesTheText(value)) return value;
  if (!isGroup(value)) return new Placeholder(values.push(value) - 1);
  const group = {};
  for (const name in value) group[name] = hide(value[name], values);
  return group;
}

/**
 * For a query on a hot path, where building it would cost more than running it. Gives
 * `run(ctx, values)`, which gives the rows. `build(ctx, values)` is called once for each form of the
 * values, and sees placeholders in their place and in that of `ctx.now` and `ctx.caller.id`. It may
 * depend on the caller's role, on a flag, and on a value being absent.
 */
export function statement(build) {
  const forms = new Map();

  function compile(ctx, input) {
    const { given, now, callerId } = hide(input, []);
    const caller = { role: ctx.caller?.role, id: callerId };
    return build(ctx.with({ now, caller }), given).compile(ctx.db);
  }

  return async (ctx, given) => {
    const input = { given, now: ctx.now, callerId: ctx.caller?.id };
    const values = [];
    const form = ctx.caller?.role + gather(input, values);
    if (!forms.has(form)) forms.set(form, compile(ctx, input));
    const query = forms.get(form);
    const parameters = query.parameters.map(each =>
      each instanceof Placeholder ? values[each.index] : each,
    );
    return (await ctx.db.executeQuery({ ...query, parameters })).rows;
  };
}
