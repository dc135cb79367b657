import pino from 'pino';

const CODE_FAULTS = ['TypeError', 'RangeError', 'ReferenceError'];
// Connection, constraint, transaction, syntax, resource and shutdown errors quote no values.
const DATABASE_FAULTS = /^(08|23|25|40|42|53|57)[0-9A-Z]{3}$/;

/** Other messages may quote an address or a text, so they are left out. */
function describeError(error) {
  const isSafe = CODE_FAULTS.includes(error.name) || DATABASE_FAULTS.test(error.code);
  return {
    type: error.name,
    code: error.code ?? error.cause?.code,
    providerCode: error.providerCode,
    message: isSafe ? error.message : undefined,
    stack: error.stack
      ?.split('\n')
      .filter(line => /^\s+at /.test(line))
      .join('\n'),
  };
}

/** JSON lines that hold no name, number, code, token or medical text. */
export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
