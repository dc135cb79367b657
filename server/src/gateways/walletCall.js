import { SECOND } from '@nogoya/rules';
import { GatewayError } from './GatewayError.js';

// Two calls in a row must fit in the app's 10 seconds, and one in Wave's 5 for a callback.
const TIMEOUT_MS = 4 * SECOND;

/** Wave words its errors in two shapes, and a gateway in front of either wallet in none. */
function providerCodeIn(body) {
  try {
    const { code, error } = JSON.parse(body);
    return String(code ?? error.code ?? error).match(/^[\w-]{1,60}$/)?.[0];
  } catch {
    return undefined;
  }
}

/** One call to a wallet. Gives its JSON, null for an empty body, or throws `<name>_<status>`. */
export async function callWallet(
  name,
  url,
  { signal = AbortSignal.timeout(TIMEOUT_MS), ...request },
) {
  let response, body;
  try {
    response = await fetch(url, { ...request, signal });
    body = await response.text();
    if (response.ok) return body ? JSON.parse(body) : null;
  } catch (cause) {
    throw new GatewayError(`${name}_unreachable`, { cause });
  }
  const { status } = response;
  throw new GatewayError(`${name}_${status}`, {
    final: status < 500 && status !== 429,
    providerCode: providerCodeIn(body),
  });
}
