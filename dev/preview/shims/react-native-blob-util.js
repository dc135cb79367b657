import axios from 'axios';
import { Buffer } from 'buffer';
import { CACHE_FOLDER, FILES_FOLDER, fileSystem } from '../phone/fileSystem.js';
import { phone, watchSwitch } from '../phone/phone.js';

const WRAPPED = 'ReactNativeBlobUtil-file://';

const failure = (code, message) => Object.assign(new Error(message), { code });

const pathsUnder = async folder =>
  (await fileSystem.paths()).filter(path => `${path}/`.startsWith(`${folder}/`));

const exists = async path =>
  [CACHE_FOLDER, FILES_FOLDER].includes(path) || (await pathsUnder(path)).length > 0;

async function read(path) {
  const bytes = await fileSystem.read(path);
  if (!bytes) throw failure('ENOENT', `No such file '${path}'`);
  return bytes;
}

// As on iOS, the stricter of the two, nothing is overwritten.
async function cp(from, to) {
  if (!(await exists(to.slice(0, to.lastIndexOf('/')))))
    throw failure('EUNSPECIFIED', "The destination directory doesn't exist");
  if (await exists(to)) throw failure('EUNSPECIFIED', `'${to}' already exists`);
  await fileSystem.write(to, await read(from));
}

const fs = {
  dirs: { CacheDir: CACHE_FOLDER, DocumentDir: FILES_FOLDER },
  exists,
  cp,
  stat: async path => ({ path, type: 'file', size: (await read(path)).length }),
  writeFile: (path, data, encoding) =>
    fileSystem.write(path, new Uint8Array(Buffer.from(data, encoding))),
  readFile: async (path, encoding) => Buffer.from(await read(path)).toString(encoding),
  async appendFile(path, from) {
    const parts = [(await fileSystem.read(path)) ?? new Uint8Array(), await read(from)];
    await fileSystem.write(path, new Uint8Array(Buffer.concat(parts)));
  },
  async slice(from, to, start, end) {
    await fileSystem.write(to, (await read(from)).slice(start, end));
    return to;
  },
  async mv(from, to) {
    await cp(from, to);
    await fileSystem.remove(from);
  },
  async mkdir(path) {
    if (await exists(path)) throw failure('EEXIST', `Folder '${path}' already exists`);
    await fileSystem.write(`${path}/`, new Uint8Array());
  },
  async ls(folder) {
    if (!(await exists(folder))) throw failure('ENOENT', `No such file '${folder}'`);
    const inside = (await pathsUnder(folder)).map(path => path.slice(folder.length).split('/')[1]);
    return [...new Set(inside)].filter(Boolean);
  },
  async unlink(path) {
    const paths = await pathsUnder(path);
    if (paths.length === 0) throw failure('EUNSPECIFIED', `Failed to delete '${path}'`);
    await Promise.all(paths.map(fileSystem.remove));
  },
};

async function sendBody({ body, ...request }, listeners) {
  // A file that is missing goes out as zero bytes, with no error.
  const file =
    body?.startsWith(WRAPPED) && ((await fileSystem.read(body.slice(WRAPPED.length))) ?? []);
  const send = () =>
    axios.request({
      ...request,
      data: file ? new Uint8Array(file).buffer : body,
      onUploadProgress: ({ loaded, total }) => listeners.uploadProgress?.(loaded, total ?? -1),
      responseType: 'arraybuffer',
      validateStatus: null,
      maxRedirects: 0,
    });
  // On Android, a request whose connection fails is sent a second time, whole.
  const { status, headers, data } = await send().catch(send);
  return { status, headers: { ...headers }, bytes: Buffer.from(data) };
}

/** Whatever the status, the body is what gets saved, and a cut leaves as much of it as came. */
async function saveBody(path, { url, signal, ...request }, listeners) {
  const radio = new AbortController();
  const stopWatching = watchSwitch('online', () => radio.abort());
  if (!phone.getState().online) radio.abort();
  const chunks = [];
  try {
    const options = { ...request, signal: AbortSignal.any([signal, radio.signal]) };
    const response = await fetch(new Request(url, options));
    const head = { status: response.status, headers: Object.fromEntries(response.headers) };
    listeners.stateChange?.(head);
    let received = 0;
    for await (const chunk of response.body) {
      chunks.push(chunk);
      listeners.progress?.((received += chunk.length), head.headers['content-length'] ?? -1);
    }
    return { ...head, bytes: Buffer.concat(chunks) };
  } finally {
    stopWatching();
    if (chunks.length > 0) await fileSystem.write(path, new Uint8Array(Buffer.concat(chunks)));
  }
}

async function exchange({ path }, request, listeners) {
  const exchanging = path ? saveBody(path, request, listeners) : sendBody(request, listeners);
  const { bytes, ...head } = await exchanging.catch(() => {
    throw request.signal.aborted
      ? Object.assign(new Error('canceled'), { name: 'ReactNativeBlobUtilCanceledFetch' })
      : new Error('Software caused connection abort');
  });
  return {
    info: () => head,
    text: () => bytes.toString(path ? 'latin1' : 'utf8'),
    json: () => JSON.parse(bytes.toString()),
  };
}

const config = options => ({
  fetch(method, url, given, body) {
    const cancelling = new AbortController();
    const listeners = {};
    const headers = Object.fromEntries(
      Object.entries(given ?? {}).map(([name, value]) => [name, value || '']),
    );
    const task = exchange(
      options,
      { method, url, body, headers, signal: cancelling.signal },
      listeners,
    );
    for (const event of ['uploadProgress', 'progress', 'stateChange']) {
      task[event] = listener => {
        listeners[event] = listener;
        return task;
      };
    }
    return Object.assign(task, { cancel: () => cancelling.abort() });
  },
});

async function open(path) {
  await read(path);
  phone.setState({ opened: path, inFront: false });
}

export default {
  fs,
  config,
  wrap: path => WRAPPED + path,
  android: { actionViewIntent: open },
  ios: { presentPreview: open, excludeFromBackupKey: async () => {} },
};
