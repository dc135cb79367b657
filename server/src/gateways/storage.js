import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { GatewayError } from './GatewayError.js';

export const NO_SUCH_FILE = 'no_such_file';

function fail(cause) {
  const code = cause.code === 'ENOENT' ? NO_SUCH_FILE : 'folder_failed';
  throw new GatewayError(code, { cause, providerCode: cause.code });
}

/**
 * Keeps bytes under paths that the server makes up. It never sees them unencrypted. `put` also takes
 * a list of pieces, and `checkUp` throws while the store is known to be down.
 */
export function createStorage({ folder }) {
  async function write(file, bytes) {
    const draft = `${file}.${randomUUID()}.part`;
    await mkdir(dirname(file), { recursive: true });
    try {
      await writeFile(draft, bytes, { flush: true, mode: 0o600 });
      await rename(draft, file);
    } finally {
      await rm(draft, { force: true });
    }
  }

  return {
    checkUp() {},
    put: (path, bytes) => write(join(folder, path), bytes).catch(fail),
    get: path => readFile(join(folder, path)).catch(fail),
    remove: path => rm(join(folder, path), { force: true }).catch(fail),

    async *stream(path) {
      try {
        yield* createReadStream(join(folder, path));
      } catch (cause) {
        fail(cause);
      }
    },
  };
}
