import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Keeps bytes under paths that the server makes up. It never sees them unencrypted. */
export function createStorage({ folder }) {
  return {
    async put(path, bytes) {
      const file = join(folder, path);
      const draft = `${file}.${randomUUID()}.part`;
      await mkdir(dirname(file), { recursive: true });
      await writeFile(draft, bytes, { flush: true, mode: 0o600 });
      await rename(draft, file);
    },
    get: path => readFile(join(folder, path)),
    remove: path => rm(join(folder, path), { force: true }),
  };
}
