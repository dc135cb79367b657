import { CACHE_FOLDER, fileSystem } from '../phone/fileSystem.js';
import { phone } from '../phone/phone.js';

async function readShared(url) {
  const path = decodeURIComponent(url.slice('file://'.length));
  // Android's file provider covers the cache folder, and not the app's documents.
  const bytes = path.startsWith(CACHE_FOLDER) && (await fileSystem.read(path));
  if (!bytes) throw new Error(`Failed to find configured root that contains ${path}`);
  return { path, sizeBytes: bytes.length };
}

export default {
  async open({ url, type, message }) {
    phone.setState({ shared: { url, type, message, ...(url && (await readShared(url))) } });
    return { success: true, message: 'com.whatsapp/.ContactPicker' };
  },
};
