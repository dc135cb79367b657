import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseAst } from 'vite';
import { expect, it } from 'vitest';
import shims from './shimList.cjs';

const membersOf = node =>
  (node.properties ?? node.body?.body ?? []).flatMap(({ key }) =>
    key?.type === 'Identifier' ? key.name : [],
  );

/** A shim's named exports, and the members of its default export. */
const namesIn = file =>
  parseAst(readFileSync(file, 'utf8'), { lang: 'jsx' }).body.flatMap(
    ({ type, declaration, specifiers }) => {
      if (type === 'ExportDefaultDeclaration') return membersOf(declaration);
      if (type !== 'ExportNamedDeclaration') return [];
      return declaration
        ? (declaration.declarations ?? [declaration]).flatMap(({ id }) => id.name ?? membersOf(id))
        : specifiers.map(({ exported }) => exported.name);
    },
  );

function wordsOfLibrary(name) {
  const folder = join('node_modules', name);
  const sources = readdirSync(folder, { recursive: true }).filter(file =>
    /^(?!node_modules|android|ios).*\.(js|tsx?)$/.test(file),
  );
  const code = sources.map(file =>
    readFileSync(join(folder, file), 'utf8').replace(/^\s*(\/\/|\/?\*).*/gm, ''),
  );
  return new Set(code.join(' ').match(/\w+/g));
}

it.each(Object.entries(shims))(
  'the stand-in for %s offers only names that the library has',
  (name, file) => {
    const known = wordsOfLibrary(name);
    expect(namesIn(file).filter(offered => !known.has(offered))).toEqual([]);
  },
);
