import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A one-page PDF of exactly `sizeBytes`, padded with bytes that do not compress. */
export function makePdf(sizeBytes = 2000, { before = '', trailer = '' } = {}) {
  const head = `${before}%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
4 0 obj <<>> stream\n`;
  const tail = `\nendstream endobj\ntrailer <</Root 1 0 R${trailer}>>\n%%EOF\n`;
  const padding = randomBytes(sizeBytes - head.length - tail.length);
  return Buffer.concat([Buffer.from(head), padding, Buffer.from(tail)]);
}

const flat = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});

const POSITION = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '5/1 20/1 0/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '4/1 1/1 0/1',
};
const UNDOING = { 6: 8, 8: 6 };

/**
 * A JPEG with a GPS position, stored as its `orientation` tag says. Upright it is `width` ×
 * `height` and blue, with a red top left corner.
 */
export async function makeJpeg({ width = 600, height = 400, orientation = 1 } = {}) {
  const upright = await sharp(flat(width, height, 'blue'))
    .composite([{ input: flat(width / 4, height / 4, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: UNDOING[orientation] ?? orientation })
    .jpeg()
    .toBuffer();
  const stored = await sharp(upright).autoOrient().toBuffer();
  return sharp(stored).withMetadata({ orientation }).withExif({ IFD3: POSITION }).toBuffer();
}

export const RESULTS = [
  ['Hémoglobine', '11,2 g/dL'],
  ['Leucocytes', '9 800 /mm³'],
  ['Plaquettes', '212 000 /mm³'],
  ['Goutte épaisse', 'Négative'],
  ['Glycémie à jeun', '0,92 g/L'],
  ['CRP', '14 mg/L'],
];

/** A 12-megapixel photo of a lab sheet on a table. */
export function makeLabSheet() {
  const lines = RESULTS.map(
    ([name, value], index) => `<g transform="translate(0 ${130 + index * 30})">
      <text x="52">${name}</text><text x="248" text-anchor="end">${value}</text>
      <path d="M52 10H248" stroke="#ccc" stroke-width=".5"/></g>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="4000" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="#6b4a33"/>
    <g transform="rotate(-2 150 200)" font-family="sans-serif" font-size="10" fill="#222">
      <rect x="30" y="30" width="240" height="340" fill="#f6f3ec"/>
      <text x="52" y="80" font-size="15" font-weight="bold">Analyse de sang</text>${lines.join('')}
    </g></svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 92 }).toBuffer();
}

/** What a test asks of a picture. `isUpright` looks for the red corner of the pictures made here. */
export async function inspectPicture(bytes) {
  const { format, width, height, exif, xmp } = await sharp(bytes).metadata();
  const [red, , blue] = await sharp(bytes)
    .extract({ left: 4, top: 4, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return {
    format,
    width,
    height,
    hasTags: Boolean(exif ?? xmp),
    isUpright: red > 200 && blue < 50,
  };
}

/** Calls POST /documents as `caller`. */
export function postDocument(caller, bytes, { fileName = 'file', ...details } = {}) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), fileName);
  for (const field of Object.entries({ title: 'Analyse de sang', type: 'lab', ...details }))
    form.set(...field);
  return caller.post('/documents', form);
}

export async function fetchBytes(caller, { id }) {
  const { body } = await caller.post(`/documents/${id}/link`);
  return Buffer.from(await (await fetch(body.url)).arrayBuffer());
}

export function drawRash(number) {
  const spots = Array.from({ length: 14 }, (_, spot) => {
    const [x, y] = [Math.sin(spot * 7 + number), Math.cos(spot * 3 + number * 2)];
    return `<circle cx="${400 + 170 * x}" cy="${300 + 130 * y}" r="${12 + (spot % 4) * 7}" fill="#b0503f"/>`;
  });
  const skin = number % 2 ? '#8a5634' : '#7a4a2c';
  const drawing = `<svg width="800" height="600"><rect width="800" height="600" fill="${skin}"/>${spots}</svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
