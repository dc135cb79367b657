import { SECOND } from '@nogoya/rules';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const SILENCE_LIMIT_MS = 60 * SECOND;

const { fs } = BlobUtil;

/** In the folder that the system may empty, and the only one that can be shared from. */
export const cachePath = name => `${fs.dirs.CacheDir}/${name}`;

/** In the app's private storage, which lasts. */
export const privatePath = name => `${fs.dirs.DocumentDir}/${name}`;

// Every function here takes a bare path: Android does not decode a file:// address, and iOS does.
export const toUri = path => `file://${encodeURI(path)}`;
export const toPath = uri =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;

export const fileExists = path => fs.exists(path);
export const fileSize = async path => (await fs.stat(path)).size;
export const writeText = (path, text) => fs.writeFile(path, text, 'utf8');
export const sliceFile = (from, to, start, end) => fs.slice(from, to, start, end);
export const appendFile = (from, to) => fs.appendFile(to, from, 'uri');
export const listFolder = async path => ((await fs.exists(path)) ? fs.ls(path) : []);

/** Removes a file or a whole folder, if it is there. */
export async function removeFile(path) {
  await fs.unlink(path).catch(async error => {
    if (await fs.exists(path)) throw error;
  });
}

/** Removes from a folder, by default the cache, as much as it can of what `isUnwanted(path)` picks. */
export async function sweep(isUnwanted, folder = fs.dirs.CacheDir) {
  const paths = (await listFolder(folder)).map(name => `${folder}/${name}`);
  await Promise.allSettled(paths.filter(isUnwanted).map(removeFile));
}

/** The first bytes of a file, one character for each. */
export async function readStart(path, count) {
  const start = `${path}.start`;
  try {
    await sliceFile(path, start, 0, count);
    return atob(await fs.readFile(start, 'base64'));
  } finally {
    await removeFile(start);
  }
}

async function makeRoomFor(path) {
  const folder = path.slice(0, path.lastIndexOf('/'));
  if (await fs.exists(folder)) return removeFile(path);
  await fs.mkdir(folder).catch(error => {
    if (error.code !== 'EEXIST') throw error;
  });
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder);
}

/** Replaces what is at `to`, and makes its folder. */
export async function moveFile(from, to) {
  await makeRoomFor(to);
  await fs.mv(toPath(from), to);
}

export async function copyFile(from, to) {
  await makeRoomFor(to);
  await fs.cp(from, to);
}

/** Shows a file in the app that the phone has for it. Rejects with the code ENOAPP when it has none. */
export const openInReader = (path, mimeType) =>
  Platform.OS === 'ios'
    ? BlobUtil.ios.presentPreview(path)
    : BlobUtil.android.actionViewIntent(path, mimeType);

const headOf = ({ status, headers = {} }) => ({
  status,
  headers: Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  ),
});

async function transfer({ method, url, headers = {}, body, savedTo, onHead, onProgress, signal }) {
  if (signal?.aborted) throw new Error('canceled');
  const options = { timeout: SILENCE_LIMIT_MS, ...(savedTo && { path: savedTo }) };
  const task = BlobUtil.config(options).fetch(method, url, headers, body);
  const cancel = () => task.cancel();

  // On Android a download to a file has no timeout of its own.
  let watchdog = setTimeout(cancel, SILENCE_LIMIT_MS);
  task[body ? 'uploadProgress' : 'progress'](bytes => {
    clearTimeout(watchdog);
    watchdog = setTimeout(cancel, SILENCE_LIMIT_MS);
    onProgress?.(bytes);
  });
  task.stateChange(state => onHead?.(headOf(state)));
  signal?.addEventListener('abort', cancel);
  try {
    return await task;
  } finally {
    clearTimeout(watchdog);
    signal?.removeEventListener('abort', cancel);
  }
}

async function describe(response) {
  const { status, headers } = headOf(response.info());
  // The answer to a HEAD has the type and no body. Of a saved answer, only `json` reads UTF-8.
  const hasJson =
    headers['content-type']?.startsWith('application/json') && (await response.text());
  return { status, headers, data: hasJson ? await response.json() : undefined };
}

/**
 * Saves the body of `url` at `path`, whatever its status, and gives `{ status, headers, data }`. It
 * rejects when the link fails, when `signal` aborts, or after a silent minute, and leaves what came.
 */
export async function downloadFile({ path, onProgress, ...request }) {
  // Of an answer with no stated length, a phone reports 0 bytes until the end.
  const tell = bytes =>
    bytes > 0 ? onProgress?.(bytes) : fileSize(path).then(onProgress, () => {});
  await makeRoomFor(path);
  const answer = await describe(
    await transfer({ ...request, method: 'GET', savedTo: path, onProgress: tell }),
  );
  if ((await fileSize(path)) < Number(answer.headers['content-length'])) {
    throw new Error('Download interrupted.');
  }
  return answer;
}

/** Sends `text`, the file at `path` or no body at all, and gives `{ status, headers, data }`. */
export async function sendRequest({ path, text, ...request }) {
  const response = await transfer({ ...request, body: path ? BlobUtil.wrap(path) : text });
  return describe(response);
}
