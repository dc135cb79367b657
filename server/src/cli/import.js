import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { importRoster } from '../directory/roster/importRoster.js';
import { withContext } from './parts.js';

// What is left of bytes that are no such text, and of French in UTF-8 read as a Western code page.
const GARBLED = /[\ufffd\0]|Â[\xa0-\xbf]|[ÃÅ][\xa0-\xbfŒ-™]|â€|ï»¿/;

async function readText(name, encoding) {
  const text = iconv.decode(await readFile(name), encoding);
  if (GARBLED.test(text)) {
    throw new Error(
      `${name} is not ${encoding} text. Save it from the spreadsheet as "CSV UTF-8", and import that with no --encoding.`,
    );
  }
  return { name, text };
}

const countsLine = (name, counts) =>
  `${name}: ${Object.entries(counts)
    .map(([what, count]) => `${count} ${what}`)
    .join(', ')}`;

export default {
  usage: {
    'import [--dry-run] [--encoding NAME] FILE...':
      'Loads hospitals, doctors and weekly hours from CSV, all or nothing',
  },
  options: { 'dry-run': { type: 'boolean' }, encoding: { type: 'string', default: 'utf-8' } },

  async run(settings, { 'dry-run': isDryRun, encoding }, names) {
    if (names.length === 0) throw new Error('Name at least one CSV file.');
    const files = await Promise.all(names.map(name => readText(name, encoding)));

    await withContext(settings, async ctx => {
      const { problems, ignored, changes, hospitals, doctors, slots } = await importRoster(
        ctx,
        files,
        {
          isDryRun,
        },
      );
      if (problems.length > 0) throw new Error([...problems, 'Nothing was imported.'].join('\n'));
      const ending = isDryRun ? 'This was a dry run: nothing was saved.' : 'Imported.';
      console.log(
        [
          ...ignored,
          ...changes,
          countsLine('Hospitals', hospitals),
          countsLine('Doctors', doctors),
          countsLine('Slots', slots),
          ending,
        ].join('\n'),
      );
    });
  },
};
