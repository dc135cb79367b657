import BlobUtil from 'react-native-blob-util';
import { downloadFile, toPath, toUri } from '@device/files';
import lockfile from '../../package-lock.json';

test('a path with spaces, accents and a percent sign survives being an address', () => {
  const path = "/cache/Résultat d'analyse 100%.pdf";
  expect([toPath(toUri(path)), toPath(path)]).toEqual([path, path]);
});

test('the release of blob-util that cuts Android downloads short is not installed', () => {
  expect(lockfile.packages['node_modules/react-native-blob-util'].version).not.toBe('0.24.10');
});

test('a download of unknown length tells how much has come', async () => {
  jest.spyOn(BlobUtil.fs, 'exists').mockResolvedValue(true);
  jest.spyOn(BlobUtil.fs, 'unlink').mockResolvedValue();
  jest.spyOn(BlobUtil.fs, 'stat').mockResolvedValue({ size: 4096 });
  const fetch = () =>
    Object.assign(Promise.reject(new Error('cut')), { progress: tell => tell(0, -1) });
  jest.spyOn(BlobUtil, 'config').mockReturnValue({ fetch });
  const onProgress = jest.fn();

  await expect(downloadFile({ path: '/cache/record.zip', onProgress })).rejects.toThrow('cut');
  expect(onProgress.mock.calls).toEqual([[4096]]);
});
