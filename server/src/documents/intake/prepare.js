import {
  checkFileSize,
  checkPixelCount,
  fileDamaged,
  MAX_FILE_BYTES,
  PDF,
  PHOTO_LONG_SIDE,
  PHOTO_QUALITY,
} from '@nogoya/rules';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { decodeHeic } from './heic.js';
import { identify } from './identify.js';

const THUMBNAIL_LONG_SIDE = 400;
const THUMBNAIL_QUALITY = 55;

// No picture is seen twice, so a cache would only keep medical pixels in memory.
sharp.cache(false);

const within = side => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });
const asJpeg = (image, quality) =>
  image.flatten({ background: 'white' }).jpeg({ quality }).toBuffer();

// One picture at a time in each line bounds memory and leaves cores to the sockets. HEIC is slow,
// so it has a line of its own and holds up no other photo.
const inHeicLine = pLimit(1);
const inPhotoLine = pLimit(1);

async function open(bytes, kind) {
  if (kind !== 'heic') return sharp(bytes, { failOn: 'truncated' }).autoOrient();
  const { data, width, height } = await decodeHeic(bytes);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Only pixels pass through, so no position or other tag can survive. */
async function redraw(bytes, kind) {
  const { data, info } = await (
    await open(bytes, kind)
  )
    .resize(within(PHOTO_LONG_SIDE))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });

  const png = kind === 'png' && (await pixels().png({ adaptiveFiltering: true }).toBuffer());
  const staysPng = png && png.length <= MAX_FILE_BYTES;
  return {
    bytes: staysPng ? png : await asJpeg(pixels(), PHOTO_QUALITY),
    mimeType: staysPng ? 'image/png' : 'image/jpeg',
    thumbnail: await asJpeg(pixels().resize(within(THUMBNAIL_LONG_SIDE)), THUMBNAIL_QUALITY),
    width,
    height,
  };
}

/** Turns whatever was sent into what is kept: `{ bytes, mimeType, thumbnail, width, height }`. */
export async function prepareFile(bytes) {
  const kind = await identify(bytes);
  if (kind === 'pdf') return { bytes, mimeType: PDF };

  function refuseUnreadable() {
    checkFileSize(bytes.length);
    throw fileDamaged();
  }

  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  checkPixelCount(header);
  const inLine = kind === 'heic' ? inHeicLine : inPhotoLine;
  return inLine(() => redraw(bytes, kind)).catch(refuseUnreadable);
}
