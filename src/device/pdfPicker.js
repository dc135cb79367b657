import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { toPath } from './files';

/** Gives `{ uri, name, size }`, or nothing when the picker is closed. Name and size may be null. */
export async function choosePdf() {
  const [chosen] = await pick({ type: [types.pdf] }).catch(error => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  });
  return chosen;
}

/** The copy gets a plain name, since a space or an accent in a path uploads as zero bytes. */
export async function copyChosen({ uri }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'chosen.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error('The chosen file could not be copied');
  return toPath(copy.localUri);
}
