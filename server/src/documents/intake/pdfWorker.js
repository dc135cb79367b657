import { parentPort, workerData } from 'node:worker_threads';
import { PDFiumLibrary } from '@hyzyla/pdfium';

const { pdfium, bytes, longSide, mostMemoryBytes } = workerData;

// A thread's own limits do not cover WebAssembly, so PDFium is refused when it asks for more.
function instantiateWasm(imports, onReady) {
  const grow = imports.env.emscripten_resize_heap;
  imports.env.emscripten_resize_heap = size => size >>> 0 <= mostMemoryBytes && grow(size);
  onReady(new WebAssembly.Instance(pdfium, imports), pdfium);
}

const library = await PDFiumLibrary.init({ instantiateWasm });
const document = await library.loadDocument(bytes);
parentPort.postMessage({ pageCount: document.getPageCount() });

const page = document.getPage(0);
const { originalWidth, originalHeight } = page.getOriginalSize();
const scale = longSide / Math.max(originalWidth, originalHeight);
const { data, width, height } = await page.render({ scale, render: 'bitmap' });
parentPort.postMessage({ firstPage: { data, width, height, channels: 4 } });
