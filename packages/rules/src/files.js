import { badInput, refusal } from './refusal.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_SIDE = 2000;
export const DOCUMENT_TYPES = ['lab', 'imaging', 'report', 'photo', 'other'];

export const fileTooLarge = refusal(413, 'file_too_large', {
  fr: '10 Mo maximum',
  en: 'Max 10 MB',
});

const fileEmpty = badInput('file_empty', {
  fr: 'Ce fichier est vide.',
  en: 'This file is empty.',
});

export function checkFileSize(sizeBytes) {
  if (sizeBytes === 0) throw fileEmpty();
  if (sizeBytes > MAX_FILE_BYTES) throw fileTooLarge();
}
