import * as en from '@i18n/en';
import * as fr from '@i18n/fr';

const flatten = (strings, path = []) =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...path, key].join('.'), value]]
      : flatten(value, [...path, key]),
  );

const blanksByKey = strings =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );

it('holds the same keys, with the same blanks, in French and English', () => {
  expect(blanksByKey(en)).toEqual(blanksByKey(fr));
});

it('writes French with curly apostrophes', () => {
  expect(flatten(fr).filter(([, text]) => text.includes("'"))).toEqual([]);
});
