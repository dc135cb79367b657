import { refusal } from '@nogoya/rules';
import { fileSize, removeFile, sliceFile } from '@device/files';

const fileGone = refusal(410, 'file_gone', {
  fr: 'Ce fichier n’est plus sur le téléphone. Choisissez-le de nouveau.',
  en: 'This file is no longer on the phone. Choose it again.',
});

async function sendRest(calls, { path, sizeBytes }, { address, offset }, { signal, onProgress }) {
  const rest = offset > 0 ? `${path}.rest` : path;
  try {
    if (offset > 0) await sliceFile(path, rest, offset, sizeBytes);
    return await calls.send(address, offset, {
      path: rest,
      signal,
      onProgress: sent => onProgress(offset + sent),
    });
  } finally {
    if (offset > 0) await removeFile(rest);
  }
}

/**
 * Takes a file from wherever its upload stands to being a document, which it gives. `checkpoint`
 * is the last one, `{ address, offset }`, that an earlier attempt handed to `onCheckpoint`.
 */
export async function resumeUpload(calls, { file, details, checkpoint }, listeners) {
  const { signal, onCheckpoint } = listeners;
  // A file that is missing would be sent as zero bytes, with no error.
  if ((await fileSize(file.path).catch(() => null)) !== file.sizeBytes) throw fileGone();

  const address = checkpoint?.address ?? (await calls.open(file, { signal }));
  let offset = checkpoint?.offset ?? 0;
  try {
    if (checkpoint && offset < file.sizeBytes) offset = await calls.askOffset(address, { signal });
    await onCheckpoint({ address, offset });
    if (offset < file.sizeBytes) {
      offset = await sendRest(calls, file, { address, offset }, listeners);
      await onCheckpoint({ address, offset });
    }
    return await calls.finish(address, details, { signal });
  } catch (error) {
    const hasLapsed = error.status === 404 && checkpoint;
    if (!hasLapsed) throw error;
    return resumeUpload(calls, { file, details }, listeners);
  }
}
