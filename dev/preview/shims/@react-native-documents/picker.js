import { chooseFiles } from '../../phone/chooseFiles.js';
import { saveInCache } from '../../phone/fileSystem.js';

const picked = new Map();

export const types = { pdf: 'application/pdf' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = error => typeof error?.code === 'string';

export async function pick({ type, allowMultiSelection }) {
  const files = await chooseFiles({ accept: type.join(), multiple: allowMultiSelection });
  if (files.length === 0) {
    throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
  }
  return files.map(file => {
    const uri = `content://com.android.providers.downloads.documents/document/${picked.size}`;
    picked.set(uri, file);
    const hasRequestedType = type.includes(file.type);
    return { uri, name: file.name, type: file.type, size: file.size, hasRequestedType };
  });
}

async function copy({ uri: sourceUri, fileName }) {
  try {
    const localUri = await saveInCache(fileName, await picked.get(sourceUri).arrayBuffer());
    return { status: 'success', sourceUri, localUri };
  } catch (error) {
    return { status: 'error', sourceUri, copyError: error.message };
  }
}

export const keepLocalCopy = ({ files }) => Promise.all(files.map(copy));
