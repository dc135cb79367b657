import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { toPath, toUri } from './files';

async function render(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Redraws a picture upright and with no tags, never enlarged: `{ path, width, height }`. */
export async function redraw(path, { longSide, quality, asPng }) {
  const images = [await render(ImageManipulator.manipulate(toUri(path)))];
  try {
    // Only the loaded picture knows its upright size. A camera gives that of its sensor.
    const [loaded] = images;
    const side = loaded.width >= loaded.height ? 'width' : 'height';
    if (loaded[side] > longSide) {
      images.push(await render(ImageManipulator.manipulate(loaded).resize({ [side]: longSide })));
    }
    const { uri, width, height } = await images
      .at(-1)
      .saveAsync({ format: asPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: quality });
    return { path: toPath(uri), width, height };
  } finally {
    images.forEach(image => image.release());
  }
}
