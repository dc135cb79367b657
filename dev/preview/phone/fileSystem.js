function inMemory() {
  const files = new Map();
  return {
    read: async path => files.get(path),
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async path => void files.delete(path),
    paths: async () => [...files.keys()],
  };
}

function inBrowser() {
  const resultOf = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const opening = indexedDB.open('phone');
  opening.onupgradeneeded = () => opening.result.createObjectStore('files');
  const database = resultOf(opening);
  const run = async act =>
    resultOf(act((await database).transaction('files', 'readwrite').objectStore('files')));

  return {
    read: path => run(store => store.get(path)),
    write: (path, bytes) => run(store => store.put(bytes, path)),
    remove: path => run(store => store.delete(path)),
    paths: () => run(store => store.getAllKeys()),
  };
}

export const CACHE_FOLDER = '/data/user/0/ci.nogoya.app/cache';
export const FILES_FOLDER = '/data/user/0/ci.nogoya.app/files';

/** The pretend phone's files: a Uint8Array under each bare path. A folder's path ends in a slash. */
export const fileSystem = globalThis.document ? inBrowser() : inMemory();

export const pathOfUri = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Puts bytes in the cache folder, as a native library does, and gives their file:// address. */
export async function saveInCache(name, bytes) {
  const path = `${CACHE_FOLDER}/${Math.random().toString(36).slice(2)}/${name}`;
  await fileSystem.write(path, new Uint8Array(bytes));
  return `file://${encodeURI(path)}`;
}
