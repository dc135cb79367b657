const ASSIGNMENT = /^(?:export\s+)?(\w+)\s*=(.*)$/;
const QUOTED = /^\s*(["'])(.*?)\1(?:\s+#.*)?$/;
const COMMENT = /\s#(\s.*)?$/;

function readLine(line) {
  const [, name, rest] = line.match(ASSIGNMENT) ?? [];
  if (!name) throw new Error('it is not NAME=value');
  if (QUOTED.test(rest)) return [name, rest.match(QUOTED)[2]];
  const value = rest.replace(COMMENT, '');
  if (/^\s*["']|\s#/.test(value))
    throw new Error(`put the whole value of ${name} in single quotes, since it has a quote or a #`);
  return [name, value.trim()];
}

/**
 * Reads NAME=value lines. Node's own reader ends a value at any "#", which passwords and USSD codes
 * hold. Here a comment starts a line, or has a space on each side of its "#".
 */
export const parseSettingsFile = text =>
  Object.fromEntries(
    text.split('\n').flatMap((line, index) => {
      try {
        return /^\s*(#|$)/.test(line) ? [] : [readLine(line.trim())];
      } catch (error) {
        throw new Error(`Line ${index + 1} of the settings file: ${error.message}.`);
      }
    }),
  );
