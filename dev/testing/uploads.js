import { whenRoomFor } from '@nogoya/server/documents/capacity.js';

const SLICE_BYTES = 128 * 1024;
const TUS = { 'tus-resumable': '1.0.0' };

/** Sends a file in slices, as the app does. Gives the call that makes a document of it. */
export async function sendInSlices(caller, bytes) {
  const opened = await caller.post('/uploads', undefined, {
    ...TUS,
    'upload-length': bytes.length,
  });
  const address = opened.headers.get('location');
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    await caller.patch(address, Buffer.from(bytes.subarray(at, at + SLICE_BYTES)), {
      ...TUS,
      'content-type': 'application/offset+octet-stream',
      'upload-offset': at,
    });
  }
  return () => caller.post(`${address}/document`, { title: 'Scanner', type: 'imaging' });
}

/** Has 100 files of that size wait their turn in this process. Gives the function that ends them. */
export function fillLine(sizeBytes) {
  let release;
  const held = new Promise(resolve => (release = resolve));
  const files = Array.from({ length: 100 }, () => whenRoomFor(sizeBytes, () => held));
  return () => (release(), Promise.all(files));
}
