import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@nogoya/rules';

const PATIENCE_MS = 2 * MINUTE;

/**
 * Gives a HEIC's upright pixels, `{ width, height, data }`. Decoding takes seconds of JavaScript,
 * so it has its own thread, which then ends because WebAssembly never gives memory back.
 */
export async function decodeHeic(bytes) {
  // The decoder prints what it makes of a bad file, which must stay out of the JSON log.
  const worker = new Worker(new URL('heicWorker.js', import.meta.url), {
    workerData: bytes,
    stdout: true,
    stderr: true,
  });
  try {
    const [picture] = await once(worker, 'message', { signal: AbortSignal.timeout(PATIENCE_MS) });
    return picture;
  } finally {
    await worker.terminate();
  }
}
