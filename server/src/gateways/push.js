import { pathToFileURL } from 'node:url';

/**
 * The push interface. The module named by PUSH_MODULE exports, as its default,
 *
 *   { async send(messages) }
 *
 * where a message is `{ tokens, notice }`. A rejection means "try these again later", and a repeat
 * carries the same `notice.id`. With no module, notices reach patients by the other ways.
 */
export async function loadPush(modulePath) {
  if (!modulePath) return null;
  const { default: push } = await import(pathToFileURL(modulePath));
  if (typeof push?.send !== 'function')
    throw new TypeError('PUSH_MODULE must export { send } as its default');
  return push;
}
