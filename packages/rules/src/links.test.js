import { URL } from 'node:url';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forDisplay } from './display.js';
import { splitLinks } from './links.js';

const linksIn = text => splitLinks(text).flatMap(({ number, url }) => number ?? url ?? []);

test.each([
  ['Appelez le 27 22 44 55 66.', ['2722445566']],
  ['Tél:07.00.00.00.12, 05-00-00-00-13 ou 0100000014', ['0700000012', '0500000013', '0100000014']],
  ['0700000012/0500000013', ['0700000012', '0500000013']],
  ['(+225) 07\u00a000\u00a000\u00a000\u00a012', ['+2250700000012']],
  ['00225 0700000012 et +33 6 12 34 56 78', ['+2250700000012', '+33612345678']],
  ['07 00 00 00 12 2 fois par jour', ['0700000012']],
  ['Voir https://labo.ci/r?n=12&a=b.', ['https://labo.ci/r?n=12&a=b']],
  ['(www.labo.ci) ou Pasteur.ci/rdv/', ['https://www.labo.ci', 'https://Pasteur.ci/rdv/']],
  ['Sur labo.ci... ou (labo.com.)', ['https://labo.ci', 'https://labo.com']],
  ['Plaquettes 212 000, 10 000 000 UI, le 21.01.2027 10 h, dossier 07000000123', []],
  ['Le 07-01-2027 08:30, prenez 2.5 mg.Comme hier', []],
  ['http://labo.ci javascript:alert(1) awa@labo.ci', []],
  ['https://labo.ci@other.com https://labo.ci:1@other.com https://labo.ciа.com', []],
])('%s', (text, links) => expect(linksIn(text)).toEqual(links));

test('a link shows the host that it opens, and no text is lost', () => {
  const pieces = ['https://', 'www.', 'labo', '.ci', '.com', ...'@:/\\.?# 7'];
  const holds = chosen => {
    const parts = splitLinks(chosen.join(''));
    expect(parts.map(part => part.text).join('')).toBe(chosen.join(''));
    for (const { url, host } of parts)
      if (url && URL.canParse(url)) expect(new URL(url).hostname).toBe(host);
  };
  fc.assert(fc.property(fc.array(fc.constantFrom(...pieces)), holds), { seed: 1, numRuns: 3000 });
});

test('a number keeps its order after an Arabic word, and accents cannot pile up', () => {
  expect(forDisplay('سلام 07 00 00 00 12')).toBe('سلام \u202a07 00 00 00 12\u202c');
  expect(forDisplay(`a${'\u0301'.repeat(200)}b`)).toBe(`a${'\u0301'.repeat(4)}b`);
  expect(forDisplay('Fièvre à 39, 07 00 00 00 12 👩🏾‍⚕️')).toBe('Fièvre à 39, 07 00 00 00 12 👩🏾‍⚕️');
});
