function inMemory(values = new Map()) {
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
    keys: () => [...values.keys()],
  };
}

const inBrowser = () => ({
  getItem: key => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: key => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
});

const memory = globalThis.document ? inBrowser() : inMemory(globalThis.flashValues);

/** A named part of the pretend phone's storage: the browser's, or a Map under a test runner. */
export function flash(part) {
  const prefix = `${part}/`;
  return {
    getItem: key => memory.getItem(prefix + key),
    setItem: (key, value) => memory.setItem(prefix + key, value),
    removeItem: key => memory.removeItem(prefix + key),
    keys: () =>
      memory
        .keys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
