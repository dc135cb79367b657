import {
  checkFileSize,
  fileDamaged,
  fileTooLarge,
  PDF,
  PDF_HEADER_WITHIN,
  wrongFileType,
} from '@nogoya/rules';
import { fileTypeFromBuffer } from 'file-type';

/** A photo's size is judged once it is resized. This bounds what is taken in before that. */
export const MAX_INCOMING_BYTES = 32 * 1024 * 1024;

const PICTURE_KINDS = { jpg: 'jpeg', png: 'png', apng: 'png', heic: 'heic' };

function hasWholeBoxes(bytes) {
  let at = 0;
  while (at + 16 <= bytes.length) {
    const size = bytes.readUInt32BE(at);
    if (size === 0) return true;
    const end = at + Math.max(8, size === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : size);
    // Some phones add data of their own after the picture's box.
    if (bytes.toString('latin1', at + 4, at + 8) === 'mdat') return end <= bytes.length;
    at = end;
  }
  return false;
}

// A PDF that was edited has several endings, and is whole when no object follows the last.
// Readers need no more of an ending than its start.
const hasWholeObjects = bytes =>
  ['%%EOF', 'startxref', '\ntrailer', '\rtrailer'].some(mark => {
    const at = bytes.lastIndexOf(mark);
    return at >= 0 && !/\d \d{1,5} obj/.test(bytes.toString('latin1', at));
  });

// Other pictures are judged as they are decoded.
const IS_WHOLE = { pdf: hasWholeObjects, heic: hasWholeBoxes };

async function kindOf(bytes) {
  const headerAt = bytes.subarray(0, PDF_HEADER_WITHIN).indexOf('%PDF-');
  if (headerAt === 0) return 'pdf';
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (found && found.mime !== PDF) return PICTURE_KINDS[found.ext];
  return headerAt > 0 ? 'pdf' : undefined;
}

/** Gives 'pdf', 'jpeg', 'png' or 'heic' from the bytes alone, or refuses them. */
export async function identify(bytes) {
  if (bytes.length > MAX_INCOMING_BYTES) throw fileTooLarge();
  const kind = await kindOf(bytes);
  if (!kind || kind === 'pdf') checkFileSize(bytes.length);
  if (!kind) throw wrongFileType();
  if (IS_WHOLE[kind]?.(bytes) === false) throw fileDamaged();
  return kind;
}
