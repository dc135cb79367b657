import { buffer } from 'node:stream/consumers';
import { deflateSync } from 'node:zlib';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { RESULTS } from './files.js';

/** A lab's report, in A4 pages of text. */
export function makeReport({ pages = 3, password } = {}) {
  const pdf = new PdfDocument({ autoFirstPage: false, userPassword: password });
  for (let page = 1; page <= pages; page++) {
    pdf.addPage({ size: 'A4' }).font('Helvetica-Bold', 32).text('Analyse de sang', 56, 80);
    pdf.font('Helvetica', 22);
    RESULTS.forEach(([name, value], index) => {
      const top = 170 + index * 56;
      pdf.text(name, 56, top).text(value, 56, top, { width: 483, align: 'right' });
      pdf
        .moveTo(56, top + 36)
        .lineTo(539, top + 36)
        .stroke('#ddd');
    });
  }
  pdf.end();
  return buffer(pdf);
}

/** A small, whole PDF whose one page takes `megabytes` to unpack. */
export function makeHeavyPdf(megabytes) {
  const content = deflateSync(Buffer.alloc(megabytes * 2 ** 20, ' '), { level: 1 });
  return Buffer.concat(
    [
      `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>> endobj
4 0 obj <</Filter/FlateDecode/Length ${content.length}>> stream\n`,
      content,
      '\nendstream endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n',
    ].map(part => Buffer.from(part)),
  );
}

/** Each page of a PDF as a PNG, `width` pixels wide. */
export async function drawPages(bytes, width = 595) {
  const document = await (await PDFiumLibrary.init()).loadDocument(bytes);
  const pictures = [];
  for (const page of document.pages()) {
    const scale = width / page.getOriginalSize().originalWidth;
    const { data, ...size } = await page.render({ scale, render: 'bitmap' });
    pictures.push(
      await sharp(data, { raw: { ...size, channels: 4 } })
        .removeAlpha()
        .png()
        .toBuffer(),
    );
  }
  return pictures;
}
