import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { removeFile, toPath, toUri } from './files';

const SAMPLE = { width: 256, height: 256 };

/** A crop's sides are shares of the picture. Android throws for one pixel outside it. */
function areaOf({ width, height }, { left, top, right, bottom }) {
  const [originX, originY] = [Math.floor(left * width), Math.floor(top * height)];
  return {
    originX,
    originY,
    width: Math.min(width, Math.ceil(right * width)) - originX,
    height: Math.min(height, Math.ceil(bottom * height)) - originY,
  };
}

async function render(source, change = context => context) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await change(context).renderAsync();
  } finally {
    context.release();
  }
}

// The library shows no pixels, but a WebP gets this chunk only when one of them is not opaque.
async function hasTransparency(image) {
  const sample = await render(image, context => context.resize(SAMPLE));
  const saving = sample.saveAsync({ format: SaveFormat.WEBP, compress: 0, base64: true });
  const { uri, base64 } = await saving.finally(() => sample.release());
  await removeFile(toPath(uri));
  return atob(base64).includes('ALPH');
}

/**
 * Redraws a picture upright and with no tags: turned by quarters, cropped, then brought to the size
 * that `sizeFor` gives. It gives `{ path, width, height, mimeType }`: a JPEG, unless `asPng`, or
 * unless a picture that `mayBeTransparent` is so, since a JPEG would show that as black.
 */
export async function redraw(path, { turns, crop, sizeFor, quality, asPng, mayBeTransparent }) {
  let image = await render(toUri(path));
  // One step at a time, so that a cheap phone holds two bitmaps at most.
  async function step(change) {
    const before = image;
    image = await render(before, change);
    before.release();
  }

  try {
    if (turns) await step(context => context.rotate(90 * turns));
    if (crop) await step(context => context.crop(areaOf(image, crop)));
    // Only the loaded picture knows its upright size. A camera gives that of its sensor.
    const size = sizeFor({ width: image.width, height: image.height });
    if (size.width < image.width || size.height < image.height)
      await step(context => context.resize(size));

    const isPng = asPng || (mayBeTransparent && (await hasTransparency(image)));
    const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await image.saveAsync({ format, compress: quality / 100 });
    return { path: toPath(uri), width, height, mimeType: `image/${format}` };
  } finally {
    image.release();
  }
}
