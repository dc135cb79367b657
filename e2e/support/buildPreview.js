import { fileURLToPath } from 'node:url';
import { buildPreview } from '@nogoya/dev/preview/serve.js';
import prepareImage from '@nogoya/dev/testing/prepareImage.js';

export const PREVIEW_FOLDER = fileURLToPath(new URL('../../build/preview', import.meta.url));

export default async function prepare() {
  await Promise.all([buildPreview(PREVIEW_FOLDER), prepareImage()]);
}
