import {
  checkFileSize,
  MAX_FILE_BYTES,
  MAX_PAGES,
  PAGE_QUALITY,
  pageAreasOf,
  PDF,
  PHOTO_QUALITY,
  SECOND,
  tooManyPages,
  wrongFileType,
} from '@nogoya/rules';
import { isCrowded } from '../capacity.js';
import { identify } from './identify.js';
import { bindPages, previewPdf } from './pdf.js';
import { drawThumbnail, fromPixels, redraw, toPixels } from './pictures.js';

const PREVIEW_WAIT_MS = 8 * SECOND;

async function asPhoto(pixels, kind) {
  const png =
    kind === 'png' && (await fromPixels(pixels).png({ adaptiveFiltering: true }).toBuffer());
  const staysPng = png && png.length <= MAX_FILE_BYTES;
  return {
    bytes: staysPng ? png : await fromPixels(pixels).jpeg({ quality: PHOTO_QUALITY }).toBuffer(),
    mimeType: staysPng ? 'image/png' : 'image/jpeg',
    thumbnail: await drawThumbnail(pixels),
    width: pixels.width,
    height: pixels.height,
    pageCount: 1,
  };
}

// A screenshot's text is both sharper and lighter in a PNG.
async function asPage(pixels, kind) {
  const jpeg = await fromPixels(pixels).jpeg({ quality: PAGE_QUALITY }).toBuffer();
  const png =
    kind === 'png' && (await fromPixels(pixels).png({ palette: true, effort: 1 }).toBuffer());
  return png && png.length < jpeg.length ? png : jpeg;
}

/** Gathers pictures as the pages of one PDF. A long picture gives several. */
function createBinder() {
  const pages = [];
  let thumbnail;
  return {
    async add(pixels, kind) {
      for (const area of pageAreasOf(pixels)) {
        if (pages.length === MAX_PAGES) throw tooManyPages();
        const page = await toPixels(fromPixels(pixels).extract(area));
        thumbnail ??= await drawThumbnail(page);
        pages.push({ ...area, bytes: await asPage(page, kind) });
      }
    },
    async bind() {
      const bytes = await bindPages(pages);
      checkFileSize(bytes.length);
      return { bytes, mimeType: PDF, thumbnail, pageCount: pages.length };
    },
  };
}

async function bindPictures(files) {
  const binder = createBinder();
  for (const bytes of files) {
    const kind = await identify(bytes);
    if (kind === 'pdf') throw wrongFileType();
    await redraw({ bytes, kind }, pixels => binder.add(pixels, kind));
  }
  return binder.bind();
}

/**
 * Turns a file, or a list of photographed pages, into what is kept: `{ bytes, mimeType, thumbnail,
 * width, height, pageCount }`. A PDF that `awaitsPreview` is left to a job.
 */
export async function prepareFile(bytes) {
  if (Array.isArray(bytes)) return bindPictures(bytes);
  const kind = await identify(bytes);
  if (kind === 'pdf') {
    const preview = !isCrowded() && (await previewPdf(bytes, PREVIEW_WAIT_MS));
    return { bytes, mimeType: PDF, ...preview, awaitsPreview: !preview };
  }
  return redraw({ bytes, kind }, pixels => {
    if (pageAreasOf(pixels).length === 1) return asPhoto(pixels, kind);
    const binder = createBinder();
    return binder.add(pixels, kind).then(binder.bind);
  });
}
