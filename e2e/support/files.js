import { execFileSync } from 'node:child_process';
import { tap } from './phone.js';

export const run = (program, ...args) =>
  execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });

/** Taps a button that opens the system's picker, and picks `{ name: bytes }` there. */
export async function choose(page, buttonName, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
    })),
  );
}

/** The paths of the files on the pretend phone. */
export const filesOnPhone = page =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('phone'));
    const paths = await resultOf(database.transaction('files').objectStore('files').getAllKeys());
    return paths.filter(path => !path.endsWith('/'));
  });
