import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { toPath } from './files';

const IOS_CLOSING_MS = 600;

/** Gives copies of the chosen photos, `{ path, width, height }`, or none when the picker is closed. */
export async function chooseFromLibrary(limit) {
  // Asked to resize, the picker would turn a transparent page black and a long one unreadable.
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  // iOS answers while its picker still slides away, and cannot close our sheet until it has gone.
  if (Platform.OS === 'ios') await new Promise(resolve => setTimeout(resolve, IOS_CLOSING_MS));
  if (errorCode) throw new Error(`The photo library failed: ${errorCode}`);
  return assets.map(({ uri, width, height }) => ({ path: toPath(uri), width, height }));
}
