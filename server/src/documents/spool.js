import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inTurns } from './inTurns.js';

/**
 * Runs `work` with a place on disk for a file that is arriving or waiting its turn. The file has no
 * name, and its key is only in memory, so a crash leaves nothing to read.
 */
export async function withSpool(work) {
  const path = join(tmpdir(), `nogoya-${randomUUID()}`);
  const secret = ['aes-256-ctr', randomBytes(32), randomBytes(16)];
  const file = await open(path, 'wx+', 0o600);

  const spool = {
    sizeBytes: 0,

    async fill(stream) {
      const cipher = createCipheriv(...secret);
      for await (const chunk of inTurns(stream)) {
        await file.appendFile(cipher.update(chunk));
        spool.sizeBytes += chunk.length;
      }
    },

    async read() {
      const decipher = createDecipheriv(...secret);
      const bytes = Buffer.alloc(spool.sizeBytes);
      let at = 0;
      for await (const chunk of file.createReadStream({ start: 0 }))
        at += decipher.update(chunk).copy(bytes, at);
      return bytes;
    },
  };

  try {
    await rm(path);
    return await work(spool);
  } finally {
    await file.close();
  }
}
