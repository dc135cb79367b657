import { checkAnswer, serverTimeOf } from '@api/ApiError';
import {
  appendFile,
  downloadFile,
  fileExists,
  fileSize,
  moveFile,
  removeFile,
  writeText,
} from '@device/files';

const PARTIAL = 206;
const PAST_THE_END = 416;

/**
 * What has come of a file so far. A request writes its own `stretch`, which joins what is `kept` only
 * once marked as the server's: a carrier's page, or a refusal, is saved just like a file.
 */
function partsOf(path) {
  const folder = `${path}.parts`;
  const [kept, stretch] = [`${folder}/kept`, `${folder}/stretch`];
  const markOf = offset => `${folder}/from-${offset}`;
  const keptBytes = () => fileSize(kept).catch(() => 0);

  return {
    folder,
    kept,
    stretch,
    mark: offset => writeText(markOf(offset), ''),

    /** Gives the number of bytes kept. */
    async join() {
      const mark = markOf(await keptBytes());
      if ((await fileExists(mark)) && (await fileExists(stretch))) await appendFile(stretch, kept);
      await removeFile(mark);
      return keptBytes();
    },
  };
}

const continuesFrom = (offset, head) =>
  serverTimeOf(head) &&
  head.headers['accept-ranges'] === 'bytes' &&
  head.status === (offset > 0 ? PARTIAL : 200);

/** Fetches `url` into `path`, from where a cut or a kill left it. Only a whole file is ever there. */
export async function resumeDownload({ path, headers, onProgress, ...request }) {
  const parts = partsOf(path);
  const offset = await parts.join();
  let marking;

  const answer = await downloadFile({
    ...request,
    path: parts.stretch,
    headers: offset > 0 ? { ...headers, Range: `bytes=${offset}-` } : headers,
    onHead(head) {
      if (continuesFrom(offset, head)) marking ??= parts.mark(offset);
    },
    onProgress: bytes => onProgress?.(offset + bytes),
  }).catch(() => null);
  await marking;

  try {
    checkAnswer(answer);
  } catch (error) {
    const canResume = (offset > 0 || marking) && error.status !== PAST_THE_END;
    if (!canResume) await removeFile(parts.folder);
    throw error;
  }
  if (answer.status === PARTIAL) await appendFile(parts.stretch, parts.kept);
  await moveFile(answer.status === PARTIAL ? parts.kept : parts.stretch, path);
  await removeFile(parts.folder);
}
