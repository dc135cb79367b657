import { findGone } from '@api/documents';
import { listFolder, privatePath } from '@device/files';
import { eraseDocument } from '../files/downloads';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The phone's lists may no longer say whose a file was, so the server is asked about each. */
export async function eraseGoneFiles() {
  const held = new Set((await listFolder(privatePath('documents'))).join().match(ID));
  if (held.size === 0) return;
  for (const id of await findGone([...held])) await eraseDocument(id);
}
