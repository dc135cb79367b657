import { refusal } from '@nogoya/rules';
import { identify } from '../documents/intake/identify.js';
import { fromPixels, redraw } from '../documents/intake/pictures.js';
import { notFound } from '../platform/refusals.js';

// With its request and its headers, a small one stays under 4 KB.
export const SIZES = {
  small: { side: 144, maxBytes: 3200 },
  large: { side: 320, maxBytes: 12_000 },
};
const QUALITIES = [80, 70, 60, 50, 40, 30, 20, 10, 5];

const notAPhoto = refusal(415, 'not_a_photo', {
  fr: 'Un portrait est une photo : JPEG, PNG ou HEIC.',
  en: 'A portrait is a photo: JPEG, PNG or HEIC.',
});

/** The middle of a wide photo, and the upper part of a tall one, where the face is. */
function squareOf({ width, height }) {
  const side = Math.min(width, height);
  return { left: (width - side) >> 1, top: (height - side) >> 2, width: side, height: side };
}

async function shrink(pixels, { side, maxBytes }) {
  const square = fromPixels(pixels).extract(squareOf(pixels)).resize(side, side);
  let jpeg;
  for (const quality of QUALITIES) {
    jpeg = await square.jpeg({ quality, mozjpeg: true }).toBuffer();
    if (jpeg.length <= maxBytes) break;
  }
  return jpeg;
}

/** Gives `{ small, large }` from a photo's bytes. */
export async function preparePortrait(bytes) {
  const kind = await identify(bytes).catch(error => {
    throw error.status === 415 ? notAPhoto() : error;
  });
  if (kind === 'pdf') throw notAPhoto();
  return redraw({ bytes, kind }, async pixels => ({
    small: await shrink(pixels, SIZES.small),
    large: await shrink(pixels, SIZES.large),
  }));
}

/** Gives a doctor a prepared portrait, or with null none. The one before is erased. */
export const savePortrait = (ctx, doctorId, portrait) =>
  ctx.transaction(async ({ db }) => {
    const { portraitId } = await db
      .selectFrom('doctors')
      .select('portraitId')
      .where('id', '=', doctorId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound());
    await db.deleteFrom('portraits').where('id', '=', portraitId).execute();
    if (!portrait) return;
    const [{ id }] = await db.insertInto('portraits').values(portrait).returning('id').execute();
    await db.updateTable('doctors').set({ portraitId: id }).where('id', '=', doctorId).execute();
  });
