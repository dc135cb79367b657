import Share from 'react-native-share';
import { toUri } from './files';

/** Offers a file to other apps. Android shares only from the cache folder. */
export const shareFile = ({ path, type }) =>
  Share.open({ url: toUri(path), type, failOnCancel: false });

export const shareText = message => Share.open({ message, failOnCancel: false });
