import pLimit from 'p-limit';
import { randomId } from '@device/random';
import { UNSENT } from '@store/vault';

const PREFIX = `${UNSENT}outbox:`;

const inOrder = items => [...items].sort((a, b) => a.position - b.position);

/**
 * What is still to be sent, in order, one vault entry for each item. An item's `id` is its
 * `clientTempId` on every attempt. `onChange` is given the whole list.
 */
export async function openQueue(vault, onChange) {
  const names = await vault.names(PREFIX);
  const stored = await Promise.all(names.map(name => vault.get(name)));
  const damaged = names.filter((name, index) => !stored[index]);
  let items = inOrder(stored.filter(Boolean));
  let lastPosition = items.at(-1)?.position ?? 0;

  const find = id => items.find(item => item.id === id);
  const show = next => onChange((items = next));
  const note = (id, changes) =>
    show(inOrder(items.map(item => (item.id === id ? { ...item, ...changes } : item))));

  // One write at a time, so that a slow one is never overtaken by the next.
  const write = pLimit(1);
  // A change that fails to reach the disk only means that a step is repeated after a restart.
  const tryToWrite = work => write(work).catch(() => {});

  function update(id, changes) {
    note(id, changes);
    return tryToWrite(() => find(id) && vault.set(PREFIX + id, find(id)));
  }

  show(items);
  return {
    items: () => items,
    find,
    update,
    /** Changes an item on screen only. */
    note,

    /** Entries that cannot be read stay on disk until the patient has been told of them. */
    damagedCount: damaged.length,
    forgetDamaged: () => tryToWrite(() => vault.remove(...damaged)),

    /** The item shows once `prepare(item)` is done and it is on disk. Otherwise this rejects. */
    add: (fields, prepare) =>
      write(async () => {
        const item = { ...fields, id: randomId(), position: ++lastPosition };
        await prepare?.(item);
        await vault.set(PREFIX + item.id, item);
        show(inOrder([...items, item]));
      }),

    moveToEnd: (id, changes) => update(id, { ...changes, position: ++lastPosition }),

    remove(id) {
      show(items.filter(item => item.id !== id));
      return tryToWrite(() => vault.remove(PREFIX + id));
    },
  };
}
