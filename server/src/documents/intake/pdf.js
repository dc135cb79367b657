import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { SECOND } from '@nogoya/rules';
import pLimit from 'p-limit';
import { inWorker } from './inWorker.js';
import { drawThumbnail, THUMBNAIL_LONG_SIDE } from './pictures.js';

const RENDER_LIMIT_MS = 8 * SECOND;
const RENDER_LIMIT_BYTES = 256 * 1024 * 1024;
const PAGE_WIDTH_POINTS = 595;
const PDFIUM = createRequire(import.meta.url).resolve('@hyzyla/pdfium/pdfium.wasm');

const inPdfLine = pLimit(1);
let compiling;

async function render(bytes) {
  const workerData = {
    pdfium: await (compiling ??= readFile(PDFIUM).then(WebAssembly.compile)),
    bytes,
    longSide: THUMBNAIL_LONG_SIDE,
    mostMemoryBytes: RENDER_LIMIT_BYTES,
  };
  const found = {};
  try {
    for await (const part of inWorker('pdfWorker.js', { workerData, patienceMs: RENDER_LIMIT_MS }))
      Object.assign(found, part);
  } catch {
    // It is locked, or too heavy. A reader with the password, or more patience, may still open it.
  }
  const { pageCount, firstPage } = found;
  return { pageCount, thumbnail: firstPage && (await drawThumbnail(firstPage)) };
}

/**
 * Gives as much of `{ pageCount, thumbnail }` as can be had within the limits. It gives nothing
 * when other PDFs have kept it waiting for `mostWaitMs`.
 */
export function previewPdf(bytes, mostWaitMs = Infinity) {
  const deadline = performance.now() + mostWaitMs;
  return inPdfLine(() => (performance.now() < deadline ? render(bytes) : undefined));
}

/** Binds JPEGs, `{ bytes, width, height }`, as they are, each as a page as wide as A4. */
export async function bindPages(pages) {
  // It takes 17 MB, which the commands and a process that binds nothing need not pay.
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({ autoFirstPage: false, font: null });
  for (const { bytes, width, height } of pages) {
    const size = [PAGE_WIDTH_POINTS, (PAGE_WIDTH_POINTS * height) / width];
    pdf.addPage({ size, margin: 0 }).image(bytes, 0, 0, { width: PAGE_WIDTH_POINTS });
  }
  pdf.end();
  return buffer(pdf);
}
