import {
  checkFileSize,
  checkPictureSize,
  cleanLine,
  isLongPicture,
  keptSize,
  PDF,
  PDF_HEADER_WITHIN,
  PHOTO_QUALITY,
  wrongFileType,
} from '@nogoya/rules';
import { explain } from '@api/ApiError';
import { fileSize, readStart, removeFile } from '@device/files';
import { choosePdf, copyChosen } from '@device/pdfPicker';
import { chooseFromLibrary } from '@device/photoLibrary';
import { redraw } from '@device/pictures';
import { i18n } from '@i18n';
import { formatDate, formatHour } from '@i18n/format';
import { serverNow } from '@store/settings';
import { openScreen } from '../navigation/navigator';
import { showToast } from '../navigation/toast';

// Each picker gives a list of `{ path, title, mimeType, sizeBytes, width, height }`, ready to send
// and empty when the patient backs out. It throws a refusal before any data is used.

const LIGHT_PNG_BYTES = 1024 * 1024;
const TITLE_LENGTH = 100;
// What the server takes. A picker's own label says little: iOS calls a WebP or a HEIC a JPEG.
const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/heic': /^[^]{4}ftyp(hei|hev|m[is]f1)/,
  [PDF]: /%PDF-/,
};

async function typeOf(path) {
  if ((await fileSize(path)) === 0) checkFileSize(0);
  const start = await readStart(path, PDF_HEADER_WITHIN);
  return Object.keys(SIGNATURES).find(type => SIGNATURES[type].test(start));
}

export const discardPicked = files =>
  Promise.allSettled(files.map(({ path }) => path && removeFile(path)));

/** Runs a step on a file of the cache, which is removed if the step refuses it. */
const orDiscard = step => file =>
  step(file).catch(async error => {
    await discardPicked([file]);
    throw error;
  });

const measured = orDiscard(async file => {
  const sizeBytes = await fileSize(file.path);
  checkFileSize(sizeBytes);
  return { ...file, sizeBytes };
});

let lastTitled = {};

function titleOfPhoto() {
  const now = serverNow();
  const title = i18n.t('documents.photoOf', { date: formatDate(now), time: formatHour(now) });
  lastTitled = { title, count: lastTitled.title === title ? lastTitled.count + 1 : 1 };
  return lastTitled.count > 1 ? `${title} (${lastTitled.count})` : title;
}

/** Makes a file to send of a picture in the cache, and removes the original with its tags. */
export const preparePhoto = orDiscard(async ({ path, ...size }) => {
  const mimeType = await typeOf(path);
  const asItIs = { path, mimeType, title: titleOfPhoto() };
  checkPictureSize(size);
  // It may not fit in the phone's memory. The server cuts it into pages.
  if (mimeType && isLongPicture(size)) return measured({ ...asItIs, ...size });

  const photo = await redraw(path, {
    sizeFor: keptSize,
    quality: PHOTO_QUALITY,
    // JPEG would blur a screenshot's text.
    asPng: mimeType === 'image/png' && (await fileSize(path)) <= LIGHT_PNG_BYTES,
    mayBeTransparent: mimeType !== 'image/jpeg',
  }).catch(() => null);
  if (!photo && !mimeType) throw wrongFileType();
  // Android reads no HEIC before version 9. The server converts it, or says what is wrong with it.
  if (photo) await removeFile(path);
  return measured({ ...asItIs, ...photo });
});

/** A photo that is refused is left out, with a word, and the others go on. */
export async function pickPhotos(limit) {
  const chosen = await chooseFromLibrary(limit);
  // The picker of an older Android takes any number.
  const extras = chosen.splice(limit);
  await discardPicked(extras);

  const [photos, refusals] = [[], []];
  // One by one, since a cheap phone has no memory for several decoded photos.
  for (const one of chosen) {
    await preparePhoto(one).then(
      photo => photos.push(photo),
      refusal => refusals.push(refusal),
    );
  }
  if (photos.length === 0 && refusals[0]) throw refusals[0];

  const count = refusals.length + extras.length;
  if (count > 0) {
    showToast(i18n.t('documents.leftOut', { count }), {
      tone: 'waiting',
      detail: refusals[0] ? explain(refusals[0]) : i18n.t('documents.atOnce', { count: limit }),
    });
  }
  return photos;
}

const prepareChosen = orDiscard(async ({ path, title }) => {
  const mimeType = await typeOf(path);
  if (!mimeType) throw wrongFileType();
  // Some of Android's providers ignore the filter, and some photos are named ".pdf".
  return {
    ...(await (mimeType === PDF ? measured({ path, mimeType }) : preparePhoto({ path }))),
    title,
  };
});

export async function pickPdf() {
  const chosen = await choosePdf();
  if (!chosen) return [];
  // Android has yet to fetch the file. iOS already holds a copy, which `measured` must remove.
  if (chosen.size && chosen.uri.startsWith('content:')) checkFileSize(chosen.size);
  const name = [...cleanLine(chosen.name).replace(/\.pdf$/i, '')].slice(0, TITLE_LENGTH).join('');
  const title = name.trim() || i18n.t('documents.untitled');
  return [await prepareChosen({ path: await copyChosen(chosen), title })];
}

let answerCamera = () => {};

/** With a `pageNumber`, the photo is a page that is yet to be cropped. */
export function takePhoto({ pageNumber } = {}) {
  openScreen('Camera', { pageNumber });
  return new Promise(resolve => (answerCamera = resolve));
}

/** How the camera screen answers `takePhoto`. */
export const handOverPhotos = photos => answerCamera(photos);
