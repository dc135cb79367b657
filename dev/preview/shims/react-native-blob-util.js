import axios from 'axios';
import { Buffer } from 'buffer';
import { CACHE_FOLDER, FILES_FOLDER, fileSystem } from '../phone/fileSystem.js';
import { phone } from '../phone/phone.js';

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

async function exchange({ path }, { body, ...request }) {
  // A file that is missing goes out as zero bytes, with no error.
  const file =
    body?.startsWith(WRAPPED) && ((await fileSystem.read(body.slice(WRAPPED.length))) ?? []);
  const { status, headers, data } = await axios
    .request({
      ...request,
      data: file ? new Uint8Array(file).buffer : body,
      responseType: 'arraybuffer',
      validateStatus: null,
      maxRedirects: 0,
    })
    .catch(error => {
      throw axios.isCancel(error)
        ? Object.assign(new Error('canceled'), { name: 'ReactNativeBlobUtilCanceledFetch' })
        : new Error('Software caused connection abort');
    });
  // Whatever the status, the body is what gets saved.
  if (path) await fileSystem.write(path, new Uint8Array(data));
  return {
    info: () => ({ status, headers: { ...headers } }),
    text: () => Buffer.from(data).toString(path ? 'latin1' : 'utf8'),
    json: () => JSON.parse(Buffer.from(data).toString()),
    path: () => path,
  };
}

const config = options => ({
  fetch(method, url, headers, body) {
    const cancelling = new AbortController();
    const listeners = {};
    const task = exchange(options, {
      method,
      url,
      body,
      headers: Object.fromEntries(
        Object.entries(headers ?? {}).map(([name, value]) => [name, value || '']),
      ),
      signal: cancelling.signal,
      onUploadProgress: ({ loaded, total }) => listeners.up?.(loaded, total ?? -1),
      onDownloadProgress: ({ loaded, total }) => listeners.down?.(loaded, total ?? -1),
    });
    const listen =
      direction =>
      (...given) => {
        listeners[direction] = given.at(-1);
        return task;
      };
    return Object.assign(task, {
      uploadProgress: listen('up'),
      progress: listen('down'),
      cancel: () => cancelling.abort(),
    });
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
