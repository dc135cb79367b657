import { checkFileSize, cleanLine, PDF, PHOTO_LONG_SIDE, PHOTO_QUALITY } from '@nogoya/rules';
import { fileSize, removeFile } from '@device/files';
import { choosePdf, copyChosen } from '@device/pdfPicker';
import { chooseFromLibrary } from '@device/photoLibrary';
import { redraw } from '@device/pictures';
import { i18n } from '@i18n';
import { formatDate } from '@i18n/format';
import { serverNow } from '@store/settings';
import { openScreen } from '../navigation/navigator';

// Each picker gives a list of `{ path, title, mimeType, sizeBytes, width, height }`, ready to send
// and empty when the patient backs out. It throws a refusal before any data is used.

const LIGHT_PNG_BYTES = 1024 * 1024;
const TITLE_LENGTH = 100;

async function measured(file) {
  const sizeBytes = await fileSize(file.path);
  try {
    checkFileSize(sizeBytes);
  } catch (error) {
    await removeFile(file.path);
    throw error;
  }
  return { ...file, sizeBytes };
}

/** Makes a file to send of a picture in the cache, and removes the original with its tags. */
export async function preparePhoto({ path, type }) {
  const title = i18n.t('documents.photoOf', { date: formatDate(serverNow()) });
  // JPEG would blur a screenshot's text, and turn a transparent page black.
  const asPng = type === 'image/png' && (await fileSize(path)) <= LIGHT_PNG_BYTES;
  const format = { longSide: PHOTO_LONG_SIDE, quality: PHOTO_QUALITY / 100, asPng };
  const photo = await redraw(path, format).catch(() => null);
  // Android reads no HEIC before version 9. The server converts it, or says what is wrong with it.
  if (!photo) return measured({ path, title, mimeType: 'image/heic' });
  await removeFile(path);
  return measured({ ...photo, title, mimeType: asPng ? type : 'image/jpeg' });
}

export const discardPicked = files =>
  Promise.allSettled(files.map(({ path }) => path && removeFile(path)));

export async function pickPhotos(limit) {
  const chosen = await chooseFromLibrary({ limit, longSide: PHOTO_LONG_SIDE });
  const photos = [];
  try {
    // One by one, since a cheap phone has no memory for several decoded photos.
    for (const one of chosen) photos.push(await preparePhoto(one));
  } catch (error) {
    await discardPicked([...photos, ...chosen]);
    throw error;
  }
  return photos;
}

export async function pickPdf() {
  const chosen = await choosePdf();
  if (!chosen) return [];
  // Android has yet to fetch the file. iOS already holds a copy, which `measured` must remove.
  if (chosen.size && chosen.uri.startsWith('content:')) checkFileSize(chosen.size);
  const name = [...cleanLine(chosen.name).replace(/\.pdf$/i, '')].slice(0, TITLE_LENGTH).join('');
  const title = name.trim() || i18n.t('documents.untitled');
  return [await measured({ path: await copyChosen(chosen), title, mimeType: PDF })];
}

let answerCamera = () => {};

export function takePhoto() {
  openScreen('Camera');
  return new Promise(resolve => (answerCamera = resolve));
}

/** How the camera screen answers `takePhoto`. */
export const handOverPhotos = photos => answerCamera(photos);
