import wasmUrl from '@hyzyla/pdfium/pdfium.wasm?url';
import { useEffect, useRef } from 'react';

const DRAWN_WIDTH = 1200;

let starting;

/** Opens a PDF with PDFium, as Android's reader does, and gives its pages. */
export async function openPdf(bytes, password) {
  starting ??= import('@hyzyla/pdfium').then(({ PDFiumLibrary }) =>
    PDFiumLibrary.init({ wasmUrl }),
  );
  const document = await (await starting).loadDocument(bytes, password);
  return Array.from({ length: document.getPageCount() }, (_, index) => ({
    ...document.getPage(index).getOriginalSize(),
    // A page closes once it is drawn.
    draw: scale => document.getPage(index).render({ scale, render: 'bitmap' }),
  }));
}

/** One of those pages, drawn when it first comes into view. */
export function PdfPage({ page, style }) {
  const canvas = useRef(null);

  useEffect(() => {
    const watcher = new IntersectionObserver(async entries => {
      const { isIntersecting, target } = entries.at(-1);
      if (!isIntersecting) return;
      watcher.disconnect();
      const { data, width, height } = await page.draw(DRAWN_WIDTH / page.originalWidth);
      const picture = new ImageData(new Uint8ClampedArray(data), width, height);
      Object.assign(target, { width, height }).getContext('2d').putImageData(picture, 0, 0);
    });
    watcher.observe(canvas.current);
    return () => watcher.disconnect();
  }, [page]);

  const aspectRatio = page.originalWidth / page.originalHeight;
  return <canvas ref={canvas} style={{ display: 'block', width: '100%', aspectRatio, ...style }} />;
}
