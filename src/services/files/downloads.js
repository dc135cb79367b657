import { fileNameOf } from '@nogoya/rules';
import { checkAnswer } from '@api/ApiError';
import { fetchLink } from '@api/documents';
import { headersFor } from '@api/http';
import { withAccessToken } from '@api/tokens';
import { SERVER_URL } from '@config';
import {
  cachePath,
  copyFile,
  downloadFile,
  emptyCacheFolder,
  fileExists,
  privatePath,
  removeFile,
} from '@device/files';
import { shareFile } from '@device/share';

const FOLDER = 'documents';
const LINK_REFUSED = 403;

const documentPath = document => privatePath(`${FOLDER}/${fileNameOf(document)}`);
const thumbnailPath = ({ id }) => privatePath(`${FOLDER}/thumbnail-${id}.jpg`);

const underWay = new Set();

async function download({ signal, ...request }) {
  const stopper = new AbortController();
  if (signal?.aborted) stopper.abort();
  signal?.addEventListener('abort', () => stopper.abort());
  underWay.add(stopper);
  const answer = await downloadFile({ ...request, signal: stopper.signal }).catch(() => null);
  underWay.delete(stopper);

  try {
    checkAnswer(stopper.signal.aborted ? null : answer);
  } catch (error) {
    await removeFile(request.path);
    throw error;
  }
}

/** Saves the answer of one of the server's routes at `request.path`. */
export const downloadAsPatient = (route, request) =>
  withAccessToken(token =>
    download({ ...request, url: SERVER_URL + route, headers: headersFor(token) }),
  );

/** Gives the path of a document's file, fetched first unless the phone has it. */
export async function fetchDocumentFile(document, options) {
  const path = documentPath(document);
  const attempt = async () => download({ ...options, url: await fetchLink(document.id), path });
  if (!(await fileExists(path))) {
    await attempt().catch(error => {
      if (error.status !== LINK_REFUSED) throw error;
      return attempt();
    });
  }
  return path;
}

/** Gives the path of a small picture of a photo, or of the photo itself if the phone has it. */
export async function fetchThumbnail(document) {
  const path = thumbnailPath(document);
  for (const held of [path, documentPath(document)]) if (await fileExists(held)) return held;
  await downloadAsPatient(`/documents/${document.id}/thumbnail`, { path });
  return path;
}

/** Keeps a file that was just sent, so that it is never paid for a second time. */
export const keepAsDownloaded = (path, document) => copyFile(path, documentPath(document));

export async function shareDocument(document) {
  const path = cachePath(fileNameOf(document));
  await copyFile(await fetchDocumentFile(document), path);
  await shareFile({ path, type: document.mimeType });
}

export const removeDownload = document =>
  Promise.all([documentPath(document), thumbnailPath(document)].map(removeFile));

export const startDownloads = () => [
  () => underWay.forEach(stopper => stopper.abort()),
  () => removeFile(privatePath(FOLDER)),
  emptyCacheFolder,
];
