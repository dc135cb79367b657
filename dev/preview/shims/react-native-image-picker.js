import { chooseFiles } from '../phone/chooseFiles.js';
import { saveInCache } from '../phone/fileSystem.js';

const UNREADABLE = { width: -1, height: -1 };

async function toAsset(file) {
  const { width, height } = await createImageBitmap(file).catch(() => UNREADABLE);
  const uri = await saveInCache('rn_image_picker_lib_temp', await file.arrayBuffer());
  return { uri, fileName: file.name, type: file.type, fileSize: file.size, width, height };
}

/** Like an Android without the photo picker, it knows only "one" and "any number". */
export async function launchImageLibrary({ selectionLimit = 1 }) {
  const files = await chooseFiles({ accept: 'image/*', multiple: selectionLimit !== 1 });
  if (files.length === 0) return { didCancel: true };
  return { assets: await Promise.all(files.map(toAsset)) };
}
