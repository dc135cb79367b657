import { refusal } from '@nogoya/rules';
import { fileSize, removeFile, sliceFile } from '@device/files';
import { workPath } from './workFiles';

const fileGone = refusal(410, 'file_gone', {
  fr: 'Ce fichier n’est plus sur le téléphone. Choisissez-le de nouveau.',
  en: 'This file is no longer on the phone. Choose it again.',
});

async function sendSlice(calls, { path, address, offset, end }, { signal, onProgress }) {
  const slice = workPath();
  try {
    await sliceFile(path, slice, offset, end);
    return await calls.send(address, offset, {
      path: slice,
      signal,
      onProgress: sent => onProgress(offset + sent),
    });
  } finally {
    await removeFile(slice);
  }
}

/**
 * Takes a file from wherever its upload stands to being a document, which it gives. `checkpoint`
 * is the last one, `{ address, offset }`, that an earlier attempt handed to `onCheckpoint`.
 */
export async function resumeUpload({ calls, pace }, { file, details, checkpoint }, listeners) {
  const { signal, onCheckpoint } = listeners;
  const { path, sizeBytes } = file;
  // A file that is missing would be sent as zero bytes, with no error.
  if ((await fileSize(path).catch(() => null)) !== sizeBytes) throw fileGone();

  const address = checkpoint?.address ?? (await calls.open(file, { signal }));
  let offset = checkpoint?.offset ?? 0;
  try {
    if (checkpoint && offset < sizeBytes) offset = await calls.askOffset(address, { signal });
    await onCheckpoint({ address, offset });
    while (offset < sizeBytes) {
      offset = await pace.take(mostBytes => {
        const end = Math.min(sizeBytes, offset + mostBytes);
        return sendSlice(calls, { path, address, offset, end }, listeners);
      });
      await onCheckpoint({ address, offset });
    }
    const pageSizes = file.pages?.map(page => page.sizeBytes);
    return await calls.finish(address, { ...details, pageSizes }, { signal });
  } catch (error) {
    const hasLapsed = error.status === 404 && checkpoint;
    if (!hasLapsed) throw error;
    return resumeUpload({ calls, pace }, { file, details }, listeners);
  }
}
