import { chooseFiles } from '../phone/chooseFiles.js';
import { saveInCache } from '../phone/fileSystem.js';

const toAsset = async file => ({
  uri: await saveInCache('rn_image_picker_lib_temp', await file.arrayBuffer()),
  fileName: file.name,
  type: file.type,
  fileSize: file.size,
});

export async function launchImageLibrary({ selectionLimit = 1 }) {
  const files = await chooseFiles({ accept: 'image/*', multiple: selectionLimit !== 1 });
  if (files.length === 0) return { didCancel: true };
  return { assets: await Promise.all(files.slice(0, selectionLimit || undefined).map(toAsset)) };
}
