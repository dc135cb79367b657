import { fileNameOf, PDF } from '@nogoya/rules';
import pLimit from 'p-limit';
import { fetchLink, findGone, forgetDocument } from '@api/documents';
import { headersFor } from '@api/http';
import { withAccessToken } from '@api/tokens';
import { SERVER_URL } from '@config';
import {
  cachePath,
  copyFile,
  fileExists,
  listFolder,
  privatePath,
  removeFile,
  sweep,
} from '@device/files';
import { shareFile } from '@device/share';
import { resumeDownload } from './resumeDownload';

const FOLDER = 'documents';
const IDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const LINK_REFUSED = 403;
const BUSY = 429;

const documentPath = document => privatePath(`${FOLDER}/${fileNameOf(document)}`);
const THUMBNAIL_NAMES = { large: 'thumbnail', small: 'small' };
const thumbnailPath = ({ id }, size) => privatePath(`${FOLDER}/${THUMBNAIL_NAMES[size]}-${id}.jpg`);

const underWay = new Set();
const turns = new Map();
/** Resolves at the time that the server gave with its last refusal of a document. */
let askedWait;

function download({ signal, ...request }) {
  const stopper = new AbortController();
  if (signal?.aborted) stopper.abort();
  signal?.addEventListener('abort', () => stopper.abort());
  const done = resumeDownload({ ...request, signal: stopper.signal });
  const entry = { path: request.path, stopper, done };
  underWay.add(entry);
  return done.finally(() => underWay.delete(entry));
}

/** Stops the downloads whose path holds `name`, and resolves when they can write no more. */
function stopDownloads(name = '') {
  const stopped = [...underWay].filter(({ path }) => path.includes(name));
  stopped.forEach(({ stopper }) => stopper.abort());
  return Promise.allSettled(stopped.map(({ done }) => done));
}

/** Saves the answer of one of the server's routes at `request.path`. */
export const downloadAsPatient = (route, request) =>
  withAccessToken(token =>
    download({ ...request, url: SERVER_URL + route, headers: headersFor(token) }),
  );

/**
 * Goes on by itself when the server is busy, and after a cut for as long as each try brings more.
 * A link is renewed once.
 */
async function downloadDocument(document, { signal, onProgress } = {}, last = { bytes: 0 }) {
  let { bytes } = last;
  await askedWait;
  try {
    await download({
      signal,
      url: await fetchLink(document.id),
      path: documentPath(document),
      onProgress(received) {
        bytes = received;
        onProgress?.(bytes);
      },
    });
  } catch (error) {
    if (error.waitMs) askedWait = new Promise(resolve => setTimeout(resolve, error.waitMs));
    const isLinkRefused = error.status === LINK_REFUSED;
    const goesOn = error.status === 0 ? bytes > last.bytes : isLinkRefused && !last.isLinkRefused;
    if (!(goesOn || error.status === BUSY) || signal?.aborted) throw error;
    await downloadDocument(document, { signal, onProgress }, { bytes, isLinkRefused });
  }
}

/** Gives the path of a document's file, fetched first unless the phone has it. */
export function fetchDocumentFile(document, options) {
  const path = documentPath(document);
  if (!turns.has(path)) turns.set(path, pLimit(1));
  return turns.get(path)(async () => {
    if (!(await fileExists(path))) await downloadDocument(document, options);
    return path;
  });
}

/** Gives the path of a 'small' or 'large' picture of a document, or of a better one that is here. */
export async function fetchThumbnail(document, size) {
  const path = thumbnailPath(document, size);
  const photo = document.mimeType === PDF ? [] : [documentPath(document)];
  for (const held of [thumbnailPath(document, 'large'), ...photo, path])
    if (await fileExists(held)) return held;
  try {
    await downloadAsPatient(`/documents/${document.id}/thumbnail?size=${size}`, { path });
    return path;
  } catch (error) {
    // A locked PDF has none.
    if (error.status === 404) return null;
    throw error;
  }
}

/** Keeps a file that was just sent, so that it is never paid for a second time. */
export const keepAsDownloaded = (path, document) => copyFile(path, documentPath(document));

export async function shareDocument(document) {
  const path = cachePath(fileNameOf(document));
  await copyFile(await fetchDocumentFile(document), path);
  await shareFile({ path, type: document.mimeType });
}

/** Leaves nothing on the phone of a document that the server has deleted. */
export async function eraseDocument(id) {
  forgetDocument(id);
  await stopDownloads(id);
  const isIts = path => path.includes(id);
  await Promise.all([sweep(isIts), sweep(isIts, privatePath(FOLDER))]);
}

/** The phone's lists may no longer say whose a file was, so the server is asked about each. */
export async function eraseGoneFiles() {
  const held = new Set((await listFolder(privatePath(FOLDER))).join().match(IDS));
  if (held.size === 0) return;
  for (const id of await findGone([...held])) await eraseDocument(id);
}

export const startDownloads = () => [
  async () => {
    await stopDownloads();
    await Promise.all([removeFile(privatePath(FOLDER)), sweep(() => true)]);
  },
];
