import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * Gives what a worker of this folder posts, and throws when it fails or runs out of time. Each file
 * gets its own thread, because WebAssembly never gives memory back.
 */
export async function* inWorker(script, { workerData, patienceMs }) {
  // A decoder prints what it makes of a bad file, which must stay out of the JSON log.
  const worker = new Worker(new URL(script, import.meta.url), {
    workerData,
    stdout: true,
    stderr: true,
  });
  try {
    const options = { signal: AbortSignal.timeout(patienceMs), close: ['exit'] };
    for await (const [message] of on(worker, 'message', options)) yield message;
  } finally {
    await worker.terminate();
  }
}
