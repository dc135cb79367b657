import { randomId } from '@device/random';
import { UNSENT } from '@store/vault';

const PREFIX = `${UNSENT}outbox:`;

const inOrder = items => [...items].sort((a, b) => a.position - b.position);

/**
 * What is still to be sent, in order, one vault entry for each item. An item's `id` is its
 * `clientTempId` on every attempt. `onChange` is given the whole list.
 */
export async function openQueue(vault, onChange) {
  const stored = await Promise.all((await vault.names(PREFIX)).map(name => vault.get(name)));
  let items = inOrder(stored.filter(Boolean));
  let lastPosition = items.at(-1)?.position ?? 0;
  let writing = Promise.resolve();

  const find = id => items.find(item => item.id === id);
  const show = next => onChange((items = next));
  const note = (id, changes) =>
    show(inOrder(items.map(item => (item.id === id ? { ...item, ...changes } : item))));

  // One write at a time, so that a slow one is never overtaken by the next.
  function write(work) {
    const turn = writing.then(work);
    writing = turn.catch(() => {});
    return turn;
  }

  // A change that fails to reach the disk only means that a step is repeated after a restart.
  function update(id, changes) {
    note(id, changes);
    write(() => find(id) && vault.set(PREFIX + id, find(id)));
    return writing;
  }

  show(items);
  return {
    items: () => items,
    find,
    update,
    /** Changes an item on screen only. */
    note,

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
      write(() => vault.remove(PREFIX + id));
      return writing;
    },
  };
}
