import { checkFileSize, cleanLine, PDF, PHOTO_LONG_SIDE, PHOTO_QUALITY } from '@nogoya/rules';
import { fileSize, removeFile } from '@device/files';
import { choosePdf, copyChosen } from '@device/pdfPicker';
import { chooseFromLibrary } from '@device/photoLibrary';
import { redrawAsJpeg } from '@device/pictures';
import { i18n } from '@i18n';
import { formatDate } from '@i18n/format';
import { serverNow } from '@store/settings';
import { openScreen } from '../navigator';

// Each picker gives a list of `{ path, title, mimeType, sizeBytes, width, height }`, ready to send
// and empty when the patient backs out. It throws a refusal before any data is used.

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
export async function preparePhoto(path) {
  const title = i18n.t('documents.photoOf', { date: formatDate(serverNow()) });
  const size = { longSide: PHOTO_LONG_SIDE, quality: PHOTO_QUALITY / 100 };
  const photo = await redrawAsJpeg(path, size).catch(() => null);
  // Android reads no HEIC before version 9. The server converts it, or says what is wrong with it.
  if (!photo) return measured({ path, title, mimeType: 'image/heic' });
  await removeFile(path);
  return measured({ ...photo, title, mimeType: 'image/jpeg' });
}

export const discardPicked = files =>
  Promise.allSettled(files.map(({ path }) => path && removeFile(path)));

export async function pickPhotos(limit) {
  const paths = await chooseFromLibrary({ limit, longSide: PHOTO_LONG_SIDE });
  const photos = [];
  try {
    // One by one, since a cheap phone has no memory for several decoded photos.
    for (const path of paths) photos.push(await preparePhoto(path));
  } catch (error) {
    await discardPicked([...photos, ...paths.map(path => ({ path }))]);
    throw error;
  }
  return photos;
}

export async function pickPdf() {
  const chosen = await choosePdf();
  if (!chosen) return [];
  // Some providers know the size only once the file is fetched.
  if (chosen.size) checkFileSize(chosen.size);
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
