import { Buffer } from 'buffer';
import { fileSystem, pathOfUri, saveInCache } from '../phone/fileSystem.js';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

// Like the native loaders, a browser applies the orientation tag. Unlike them, it reads no HEIC.
const load = async source =>
  source.canvas ?? createImageBitmap(new Blob([await fileSystem.read(pathOfUri(source))]));

function draw({ width, height }, paint) {
  const canvas = new OffscreenCanvas(width, height);
  paint(Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' }));
  return canvas;
}

const CHANGES = {
  resize: (picture, size) =>
    draw(size, pen => pen.drawImage(picture, 0, 0, size.width, size.height)),

  crop(picture, { originX, originY, width, height }) {
    if (originX + width > picture.width || originY + height > picture.height)
      throw new Error('x + width must be <= bitmap.width()');
    return draw({ width, height }, pen => pen.drawImage(picture, -originX, -originY));
  },

  rotate(picture, degrees) {
    const { width, height } = picture;
    return draw(degrees % 180 ? { width: height, height: width } : picture, pen => {
      pen.translate(pen.canvas.width / 2, pen.canvas.height / 2);
      pen.rotate((degrees * Math.PI) / 180);
      pen.drawImage(picture, -width / 2, -height / 2);
    });
  },
};

// As on Android, a JPEG shows what was transparent as black.
const imageOf = canvas => ({
  canvas,
  width: canvas.width,
  height: canvas.height,
  release() {},
  async saveAsync({ format = SaveFormat.JPEG, compress = 1, base64 } = {}) {
    const saved = await canvas.convertToBlob({ type: `image/${format}`, quality: compress });
    const bytes = await saved.arrayBuffer();
    return {
      uri: await saveInCache(`manipulated.${format}`, bytes),
      width: canvas.width,
      height: canvas.height,
      base64: base64 ? Buffer.from(bytes).toString('base64') : null,
    };
  },
});

export const ImageManipulator = {
  manipulate(source) {
    let drawing = load(source).then(picture => source.canvas ?? CHANGES.resize(picture, picture));
    const context = { release() {}, renderAsync: () => drawing.then(imageOf) };
    for (const [name, change] of Object.entries(CHANGES)) {
      context[name] = given => {
        drawing = drawing.then(picture => change(picture, given));
        return context;
      };
    }
    return context;
  },
};
