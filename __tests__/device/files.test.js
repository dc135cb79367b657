import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import lockfile from '../../package-lock.json';

jest.mock('react-native-blob-util', () => jest.requireActual('react-native-blob-util/index'));

const OURS = { 'Nogoya-Time': 'now', 'Accept-Ranges': 'bytes' };
const PATH = '/files/report.pdf';
const disk = new Map();
const under = path => [...disk.keys()].filter(one => `${one}/`.startsWith(`${path}/`));
const emit = (name, event) => DeviceEventEmitter.emit(`ReactNativeBlobUtil${name}`, event);

const native = (NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/files' }),
  exists: (path, done) => done(under(path).length > 0),
  mkdir: async () => {},
  unlink: (path, done) =>
    done(
      null,
      under(path).forEach(one => disk.delete(one)),
    ),
  stat: (path, done) =>
    disk.has(path) ? done(null, { size: `${disk.get(path).length}` }) : done('ENOENT'),
  mv: (from, to, done) => done(null, disk.set(to, disk.get(from)).delete(from)),
  slice: async (from, to, start, end) => disk.set(to, disk.get(from).slice(start, end)),
  readFile: async (path, encoding) => Buffer.from(disk.get(path), 'latin1').toString(encoding),
  writeFile: async (path, encoding, data, transforms, appends) =>
    disk.set(
      path,
      ((appends && disk.get(path)) || '') + (encoding === 'uri' ? disk.get(data) : data),
    ),
  fetchBlob: jest.fn(),
  ...Object.fromEntries(
    [
      'addListener',
      'removeListeners',
      'enableProgressReport',
      'enableUploadProgressReport',
      'cancelRequest',
      'fetchBlobForm',
    ].map(name => [name, jest.fn()]),
  ),
});
Platform.OS = 'android';
const { downloadFile, readStart, sendRequest, toPath, toUri } = require('@device/files');
const { resumeDownload } = require('@services/files/resumeDownload');

/** As Android answers: the head as an event, the body to the file, then the callback. */
const answerWith = (status, headers, body, { end = null } = {}) =>
  native.fetchBlob.mockImplementationOnce(({ path }, taskId, ...rest) =>
    setTimeout(() => {
      emit('State', { taskId, status, headers });
      disk.set(path, body);
      emit('Progress', { taskId, written: 0, total: -1 });
      if (end !== 'never') setTimeout(rest.at(-1), 0, end, 'path', path);
    }),
  );

const download = options => resumeDownload({ url: 'https://api/files/1', path: PATH, ...options });
const failureOf = promise => promise.catch(error => error.code);

beforeEach(() => {
  disk.clear();
  native.fetchBlob.mockReset();
});

test('a path with spaces, accents and a percent sign survives being an address', () => {
  const path = "/cache/Résultat d'analyse 100%.pdf";
  expect([toPath(toUri(path)), toPath(path)]).toEqual([path, path]);
});

test('the release of blob-util that cuts Android downloads short is not installed', () => {
  expect(lockfile.packages['node_modules/react-native-blob-util'].version).not.toBe('0.24.10');
});

test('a download of unknown length tells how much has come', async () => {
  const onProgress = jest.fn();
  answerWith(200, {}, 'abcd');
  await downloadFile({ url: 'https://api/export', path: '/cache/record.zip', onProgress });
  expect(onProgress.mock.calls).toEqual([[4]]);
});

test('a download resumes after a cut, and takes in neither a carrier’s page nor a refusal', async () => {
  answerWith(200, OURS, 'abc', { end: 'Download interrupted.' });
  answerWith(200, {}, 'Forfait épuisé', { end: 'Download interrupted.' });
  answerWith(200, {}, 'Forfait épuisé');
  answerWith(403, { ...OURS, 'Content-Type': 'application/json' }, '{"code":"link_expired"}');
  answerWith(206, OURS, 'def');

  const outcomes = [];
  while (outcomes.length < 5) outcomes.push(await failureOf(download()));
  expect(outcomes).toEqual([...Array(3).fill('unreachable'), 'link_expired', undefined]);
  expect(native.fetchBlob.mock.lastCall[4]).toEqual({ Range: 'bytes=3-' });
  expect([...disk]).toEqual([[PATH, 'abcdef']]);
});

test('a download that was left keeps what came, and starts again if the range is ignored', async () => {
  const leaving = new AbortController();
  answerWith(200, OURS, 'abc', { end: 'never' });
  await failureOf(download({ signal: leaving.signal, onProgress: () => leaving.abort() }));
  expect(native.cancelRequest).toHaveBeenCalled();

  answerWith(200, OURS, 'abcdef');
  await download();
  expect([native.fetchBlob.mock.lastCall[4].Range, ...disk]).toEqual([
    'bytes=3-',
    [PATH, 'abcdef'],
  ]);
});

test('a file is sent by its path, and its first bytes are read without a trace', async () => {
  disk.set(PATH, '\x89PNG and more');
  expect([await readStart(PATH, 4), disk.size]).toEqual(['\x89PNG', 1]);

  answerWith(204, { 'Upload-Offset': '13' }, '');
  const answer = await sendRequest({ method: 'PATCH', url: 'https://api/uploads/1', path: PATH });
  expect(answer.headers['upload-offset']).toBe('13');
  expect(native.fetchBlob.mock.lastCall[5]).toBe(`ReactNativeBlobUtil-file://${PATH}`);
});
