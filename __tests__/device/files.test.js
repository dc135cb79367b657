import { toPath, toUri } from '@device/files';
import lockfile from '../../package-lock.json';

test('a path with spaces, accents and a percent sign survives being an address', () => {
  const path = "/cache/Résultat d'analyse 100%.pdf";
  expect([toPath(toUri(path)), toPath(path)]).toEqual([path, path]);
});

test('the release of blob-util that cuts Android downloads short is not installed', () => {
  expect(lockfile.packages['node_modules/react-native-blob-util'].version).not.toBe('0.24.10');
});
