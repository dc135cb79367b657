import { fileSystem, pathOfUri, saveInCache } from '../phone/fileSystem.js';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

// Like the native loaders, a browser applies the orientation tag. Unlike them, it reads no HEIC.
const load = async source =>
  source.canvas ?? createImageBitmap(new Blob([await fileSystem.read(pathOfUri(source))]));

const imageOf = canvas => ({
  canvas,
  width: canvas.width,
  height: canvas.height,
  release() {},
  async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    const saved = await canvas.convertToBlob({ type: `image/${format}`, quality: compress });
    const uri = await saveInCache(`manipulated.${format}`, await saved.arrayBuffer());
    return { uri, width: canvas.width, height: canvas.height };
  },
});

export const ImageManipulator = {
  manipulate(source) {
    let size = {};
    return {
      release() {},
      resize(wanted) {
        size = wanted;
        return this;
      },
      async renderAsync() {
        const picture = await load(source);
        const scale = size.width / picture.width || size.height / picture.height || 1;
        const canvas = new OffscreenCanvas(
          size.width ?? Math.round(picture.width * scale),
          size.height ?? Math.round(picture.height * scale),
        );
        const pen = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
        pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
        return imageOf(canvas);
      },
    };
  },
};
