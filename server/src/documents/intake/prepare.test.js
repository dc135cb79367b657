import { inspectPicture, makeJpeg, makePdf } from '@nogoya/dev/testing/files.js';
import { makeHeic } from '@nogoya/dev/testing/heic.js';
import { drawPages, makeHeavyPdf, makeReport } from '@nogoya/dev/testing/pdfs.js';
import { keptSize, pageAreasOf, PDF } from '@nogoya/rules';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { previewPdf } from './pdf.js';
import { prepareFile } from './prepare.js';

const plain = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });
const cornerOf = async bytes => [...(await sharp(bytes).raw().toBuffer()).subarray(0, 3)];
const codeOf = bytes => prepareFile(bytes).catch(error => error.code);
const joined = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));

describe('a picture', () => {
  test.each([
    ['colour', image => image.png()],
    ['palette', image => image.png({ palette: true })],
    ['grey', image => image.toColourspace('b-w').png()],
    ['16-bit', image => image.toColourspace('rgb16').png()],
  ])('in %s PNG has its transparency laid on white', async (name, encode) => {
    const { bytes, thumbnail } = await prepareFile(await encode(plain(32, 32, '#0000')).toBuffer());
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', hasAlpha: false });
    expect([await cornerOf(bytes), await cornerOf(thumbnail)].flat()).toEqual(Array(6).fill(255));
  });

  test('in a HEIC has its colours converted from their profile, as in any other file', async () => {
    const tagged = await plain(8, 8).withIccProfile('p3').png().toBuffer();
    const { icc } = await sharp(tagged).metadata();
    // The tiles are pure red, which only a profile with its primaries swapped changes visibly.
    const swapped = Buffer.from(
      icc.toString('latin1').replace(/[rg](?=XYZ)/g, letter => (letter === 'r' ? 'g' : 'r')),
      'latin1',
    );
    const [red, green] = await cornerOf((await prepareFile(makeHeic({ icc: swapped }))).bytes);
    expect([red < 50, green > 200]).toEqual([true, true]);
  });

  test.each([
    ['JPEG', () => makeJpeg(), 2],
    [
      'PNG',
      async () =>
        sharp(await makeJpeg())
          .png()
          .toBuffer(),
      12,
    ],
  ])('in %s is taken without its end marker, but not without pixels', async (name, make, end) => {
    const whole = await make();
    const { bytes } = await prepareFile(whole.subarray(0, -end));
    expect(await inspectPicture(bytes)).toMatchObject({ width: 600, isUpright: true });
    expect(await codeOf(whole.subarray(0, -200))).toBe('file_damaged');
    expect(await codeOf(joined(whole.subarray(0, -200), whole.subarray(-end)))).toBe(
      'file_damaged',
    );
  });

  test.each([
    [1080, 18_000, { mimeType: PDF, pageCount: 10 }],
    [6001, 2000, { mimeType: PDF, pageCount: 4 }],
    [6301, 2100, { mimeType: PDF, pageCount: 4 }],
    [1000, 3000, { mimeType: 'image/png', width: 667, height: 2000 }],
    [100, 2000, { mimeType: 'image/png', width: 100, height: 2000 }],
  ])('of %i × %i is kept as %o', async (width, height, kept) => {
    expect(await prepareFile(await plain(width, height).png().toBuffer())).toMatchObject(kept);
  });

  test('that would make over 20 pages is refused', async () => {
    expect(await codeOf(await plain(10, 40_000).png().toBuffer())).toBe('too_many_pages');
  });

  test('that is long is cut into pages within 2000 px, which overlap and cover it', () => {
    const sizes = fc.record({
      width: fc.integer({ min: 1, max: 2000 }),
      height: fc.integer({ min: 6001, max: 38_000 }),
    });
    const holds = size => {
      const areas = pageAreasOf(keptSize(size));
      const ends = areas.map(({ top, height }) => top + height);
      expect([areas[0].top, ends.at(-1)]).toEqual([0, size.height]);
      areas.forEach(({ top, width, height }, index) => {
        expect([width, height <= 2000]).toEqual([size.width, true]);
        if (index > 0) expect(ends[index - 1] - top).toBeGreaterThanOrEqual(100);
      });
    };
    fc.assert(fc.property(sizes, holds), { seed: 1 });
  });
});

test('photographed pages make one PDF, each upright, in order and with no position', async () => {
  const pages = [
    await makeJpeg({ width: 400, height: 600, orientation: 6 }),
    await makeJpeg({ width: 800, height: 400 }),
  ];
  const { bytes, pageCount, thumbnail } = await prepareFile(pages);
  expect(pageCount).toBe(2);
  expect(
    await Promise.all([thumbnail, ...(await drawPages(bytes, 200))].map(inspectPicture)),
  ).toMatchObject(
    [400, 300, 100].map(height => ({ height: expect.closeTo(height, -1), isUpright: true })),
  );
  expect(bytes.includes('Exif')).toBe(false);
  expect(await codeOf([pages[0], makePdf()])).toBe('wrong_file_type');
});

describe('a PDF', () => {
  test('gets its page count and a picture of its first page', async () => {
    const { pageCount, thumbnail } = await prepareFile(await makeReport({ pages: 4 }));
    const { channels } = await sharp(thumbnail).stats();
    expect([pageCount, channels[0].min < 60, channels[0].mean > 230]).toEqual([4, true, true]);
  });

  test.each([
    ['a clipped end marker', pdf => pdf.subarray(0, pdf.lastIndexOf('%%EOF') + 4)],
    ['a web page after its end', pdf => joined(pdf, '<html><script>var obj = {};</script></html>')],
  ])('with %s is kept byte for byte', async (name, change) => {
    const sent = change(await makeReport());
    expect(await prepareFile(sent)).toMatchObject({ bytes: sent, pageCount: 3 });
  });

  test('whose last edit was cut off is refused', async () => {
    expect(await codeOf(joined(await makeReport(), '7 0 obj <</Length 90>> stream\nBT'))).toBe(
      'file_damaged',
    );
  });

  test.each([
    ['locked', () => makeReport({ password: 'secret' }), undefined],
    ['too heavy to render', () => makeHeavyPdf(300), 1],
  ])('that is %s still arrives, with no picture', async (name, make, pageCount) => {
    const sent = await make();
    const { bytes, ...described } = await prepareFile(sent);
    expect(bytes).toBe(sent);
    expect(described).toEqual({ mimeType: PDF, pageCount, awaitsPreview: false });
  });

  test('that waits too long behind others is not rendered', async () => {
    const previews = await Promise.all([previewPdf(makePdf()), previewPdf(makePdf(), 1)]);
    expect(previews).toMatchObject([{ pageCount: 1 }, undefined]);
  });
});
