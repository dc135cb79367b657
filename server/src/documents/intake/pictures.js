import { checkFileSize, checkPictureSize, fileDamaged, keptSize, Refusal } from '@nogoya/rules';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { heicToPng } from './heic.js';

export const THUMBNAIL_LONG_SIDE = 400;
const SMALL_THUMBNAIL_LONG_SIDE = 240;
const THUMBNAIL_JPEG = { quality: 55, mozjpeg: true };
const JPEG_SCAN = Buffer.from([0xff, 0xda]);
const JPEG_END = Buffer.from([0xff, 0xd9]);
// A HEIC is decoded whole, at 14 bytes a pixel. A phone's "50 megapixels" is a little over 50.
const MOST_MEGAPIXELS = { heic: 52 };

// No picture is seen twice, so a cache would only keep medical pixels in memory.
sharp.cache(false);

// One picture at a time in each line bounds memory and leaves cores to the sockets. HEIC is slow,
// so it has a line of its own and holds up no other photo.
const inHeicLine = pLimit(1);
const inPhotoLine = pLimit(1);

export const fromPixels = ({ data, ...raw }) => sharp(data, { raw });

const asThumbnail = (image, side) =>
  image
    .resize({ width: side, height: side, fit: 'inside', withoutEnlargement: true })
    .jpeg(THUMBNAIL_JPEG)
    .toBuffer();

export const drawThumbnail = pixels => asThumbnail(fromPixels(pixels), THUMBNAIL_LONG_SIDE);
export const shrinkThumbnail = bytes => asThumbnail(sharp(bytes), SMALL_THUMBNAIL_LONG_SIDE);

export async function toPixels(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

const decode = (bytes, size, failOn = 'truncated') =>
  toPixels(
    sharp(bytes, { failOn })
      .autoOrient()
      .resize({ ...size, fit: 'fill' })
      .flatten({ background: 'white' })
      .toColourspace('srgb'),
  );

async function decodeJpeg(bytes, { size }) {
  // Once it has an end marker, only a warning tells that pixels are missing. Others are harmless.
  const pixels = await decode(Buffer.concat([bytes, JPEG_END]), size, 'warning').catch(error => {
    if (error.message.includes('premature end')) throw error;
    return decode(bytes, size);
  });
  if (bytes.lastIndexOf(JPEG_END) > bytes.lastIndexOf(JPEG_SCAN)) return pixels;
  // A cut in the last rows raises no warning, but only a whole picture ignores what follows it.
  const scan = bytes.at(-1) === JPEG_END[0] ? bytes.subarray(0, -1) : bytes;
  const padded = await decode(Buffer.concat([scan, Buffer.alloc(64, 0x55), JPEG_END]), size);
  if (!padded.data.equals(pixels.data)) throw fileDamaged();
  return pixels;
}

const DECODERS = {
  png: (bytes, { size }) => decode(bytes, size),
  heic: async (bytes, header) => decode(await heicToPng(bytes, header), header.size),
  jpeg: decodeJpeg,
};

/**
 * Gives what `keep` makes of a picture's pixels: upright, in sRGB, on white and at their kept size.
 * Only pixels pass through, so no position or other tag can survive.
 */
export async function redraw({ bytes, kind }, keep) {
  try {
    const { autoOrient, icc } = await sharp(bytes, { limitInputPixels: false }).metadata();
    checkPictureSize(autoOrient, MOST_MEGAPIXELS[kind]);
    const header = { icc, size: keptSize(autoOrient) };
    const inLine = kind === 'heic' ? inHeicLine : inPhotoLine;
    return await inLine(async () => keep(await DECODERS[kind](bytes, header)));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    checkFileSize(bytes.length);
    throw fileDamaged();
  }
}
