import { emptyImage } from '../server/embeddedDatabase.js';

/** Makes the empty database once, before the test workers would each make their own. */
export default async function prepareImage() {
  await emptyImage();
}
