import { badInput, refusal } from './refusal.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_SIDE = 2000;
/** The same on phone and server, since a JPEG saved again at its own quality loses least. */
export const PHOTO_QUALITY = 80;
/** Print stays readable at a lower quality than skin needs. */
export const PAGE_QUALITY = 40;
export const MAX_PAGES = 20;
export const DOCUMENT_TYPES = ['lab', 'imaging', 'report', 'photo', 'other'];
export const PDF = 'application/pdf';

/** Readers accept a PDF whose header comes anywhere in its first kilobyte. */
export const PDF_HEADER_WITHIN = 1024;

const MAX_MEGAPIXELS = 120;
const LONG_PICTURE_RATIO = 3;
const PAGE_OVERLAP = 100;
const EXTENSIONS = { [PDF]: 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

export const fileTooLarge = refusal(413, 'file_too_large', {
  fr: '10 Mo maximum',
  en: 'Max 10 MB',
});
export const wrongFileType = refusal(415, 'wrong_file_type', {
  fr: 'Ce type de fichier n’est pas accepté. Choisissez un JPEG, un PNG, un HEIC ou un PDF.',
  en: 'This type of file is not accepted. Choose a JPEG, PNG, HEIC or PDF.',
});
export const fileDamaged = badInput('file_damaged', {
  fr: 'Ce fichier est incomplet ou abîmé.',
  en: 'This file is cut off or damaged.',
});
export const tooManyPages = refusal(413, 'too_many_pages', {
  fr: `Ce document ferait plus de ${MAX_PAGES} pages. Envoyez-le en plusieurs fois.`,
  en: `This document would be over ${MAX_PAGES} pages. Send it in several parts.`,
});
const fileEmpty = badInput('file_empty', {
  fr: 'Ce fichier est vide.',
  en: 'This file is empty.',
});
const tooManyPixels = refusal(413, 'too_many_pixels', {
  fr: ({ max }) => `Cette image dépasse ${max} mégapixels.`,
  en: ({ max }) => `This picture is over ${max} megapixels.`,
});

export function checkFileSize(sizeBytes) {
  if (sizeBytes === 0) throw fileEmpty();
  if (sizeBytes > MAX_FILE_BYTES) throw fileTooLarge();
}

/** A scrolling screenshot, for one, which would be unreadable at a photo's size. */
export function isLongPicture({ width, height }) {
  const long = Math.max(width, height);
  return long > PHOTO_LONG_SIDE && long > LONG_PICTURE_RATIO * Math.min(width, height);
}

/** Brings the side that `choose` picks within `most` pixels. A picture is never enlarged. */
export function sizeWithin({ width, height }, most, choose = Math.max) {
  const scale = Math.min(1, most / choose(width, height));
  const scaled = side => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const keptSize = size =>
  sizeWithin(size, PHOTO_LONG_SIDE, isLongPicture(size) ? Math.min : Math.max);

const countPages = ({ width, height }) =>
  Math.ceil(
    Math.max(1, width - PAGE_OVERLAP, height - PAGE_OVERLAP) / (PHOTO_LONG_SIDE - PAGE_OVERLAP),
  );

export function checkPictureSize(size, max = MAX_MEGAPIXELS) {
  if (size.width * size.height > max * 1e6) throw tooManyPixels({ max });
  if (countPages(keptSize(size)) > MAX_PAGES) throw tooManyPages();
}

/** Cuts a picture of its kept size into equal pages, which overlap so that no line is lost. */
export function pageAreasOf({ width, height }) {
  const long = Math.max(width, height);
  const count = countPages({ width, height });
  const length = Math.ceil((long + PAGE_OVERLAP * (count - 1)) / count);
  return Array.from({ length: count }, (_, index) => {
    const start = Math.min(index * (length - PAGE_OVERLAP), long - length);
    return height >= width
      ? { left: 0, top: start, width, height: length }
      : { left: start, top: 0, width: length, height };
  });
}

/** The name under which a document is saved or shared. Its title is never part of a path. */
export const fileNameOf = ({ id, mimeType }) => `nogoya-${id}.${EXTENSIONS[mimeType]}`;
