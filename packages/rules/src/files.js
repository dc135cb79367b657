import { badInput, refusal } from './refusal.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_SIDE = 2000;
/** The same on phone and server, since a JPEG saved again at its own quality loses least. */
export const PHOTO_QUALITY = 80;
export const DOCUMENT_TYPES = ['lab', 'imaging', 'report', 'photo', 'other'];
export const PDF = 'application/pdf';

const MAX_MEGAPIXELS = 120;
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
const fileEmpty = badInput('file_empty', {
  fr: 'Ce fichier est vide.',
  en: 'This file is empty.',
});
const tooManyPixels = refusal(413, 'too_many_pixels', {
  fr: `Cette image dépasse ${MAX_MEGAPIXELS} mégapixels.`,
  en: `This picture is over ${MAX_MEGAPIXELS} megapixels.`,
});

export function checkFileSize(sizeBytes) {
  if (sizeBytes === 0) throw fileEmpty();
  if (sizeBytes > MAX_FILE_BYTES) throw fileTooLarge();
}

export function checkPixelCount({ width, height }) {
  if (width * height > MAX_MEGAPIXELS * 1e6) throw tooManyPixels();
}

/** The name under which a document is saved or shared. Its title is never part of a path. */
export const fileNameOf = ({ id, mimeType }) => `nogoya-${id}.${EXTENSIONS[mimeType]}`;
