import { Buffer } from 'buffer';
import { CACHE_FOLDER, fileSystem } from '../phone/fileSystem.js';
import { phone } from '../phone/phone.js';

let count = 0;

/** A page cannot make a PDF, so the file holds the HTML, which `printed` also keeps for tests. */
export async function printToFileAsync({ html, width = 612, height = 792 }) {
  const path = `${CACHE_FOLDER}/Print/${Date.now()}-${count++}.pdf`;
  await fileSystem.write(path, new Uint8Array(Buffer.from(html)));
  phone.setState({ printed: { html, width, height } });
  return { uri: `file://${path}`, numberOfPages: 1 };
}
