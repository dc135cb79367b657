import { launchImageLibrary } from 'react-native-image-picker';
import { toPath } from './files';

/** Gives copies of the chosen photos, `{ path, type }`, or none when the picker is closed. */
export async function chooseFromLibrary({ limit, longSide }) {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    maxWidth: longSide,
    maxHeight: longSide,
    quality: 0.9,
  });
  if (errorCode) throw new Error(`The photo library failed: ${errorCode}`);
  return assets.map(({ uri, type }) => ({ path: toPath(uri), type }));
}
