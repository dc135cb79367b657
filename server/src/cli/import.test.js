import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import importFiles from './import.js';

it.each(['IRÈNE', 'FRANÇOIS', 'CÔME', 'Sacré', 'Sacre-Cœur'])(
  'refuses as windows-1252 a UTF-8 file whose only accent is in %s',
  async name => {
    const folder = await mkdtemp(join(tmpdir(), 'nogoya-import-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const file = join(folder, 'hospitals.csv');
    await writeFile(file, `Name;City;Region;Accredited\n${name};Man;Tonkpi;yes`);

    await expect(importFiles.run({}, { encoding: 'windows-1252' }, [file])).rejects.toThrow(
      'is not windows-1252 text',
    );
  },
);
