class Placeholder {
  constructor(index) {
    this.index = index;
  }

  [Symbol.toPrimitive]() {
    throw new TypeError('Compute with this value before giving it to the statement');
  }
}

const shapesTheText = value => value === undefined || value === null || typeof value === 'boolean';

/**
 * For a query on a hot path, where building it would cost more than running it. Gives
 * `run(ctx, values)`, which gives the rows. `build(ctx, values)` is called once for each form of the
 * values, and sees placeholders in their place and in that of `ctx.now` and `ctx.caller.id`. It may
 * depend on the caller's role, on a flag, on a value being absent, and on the length of a list.
 */
export function statement(build) {
  const forms = new Map();

  return async (ctx, given) => {
    const values = [];
    function hide(value) {
      if (Array.isArray(value)) return value.map(hide);
      if (shapesTheText(value)) return value;
      if (value.constructor !== Object) return new Placeholder(values.push(value) - 1);
      const fields = {};
      for (const name in value) fields[name] = hide(value[name]);
      return fields;
    }
    const hidden = hide(given);
    const scope = {
      now: hide(ctx.now),
      caller: { role: ctx.caller?.role, id: hide(ctx.caller?.id) },
    };

    const form = JSON.stringify([scope, hidden]);
    if (!forms.has(form)) forms.set(form, build(ctx.with(scope), hidden).compile(ctx.db));
    const query = forms.get(form);
    const parameters = query.parameters.map(each =>
      each instanceof Placeholder ? values[each.index] : each,
    );
    return (await ctx.db.executeQuery({ ...query, parameters })).rows;
  };
}
