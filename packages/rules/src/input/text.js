import { countGraphemes } from 'unicode-segmenter/grapheme';

// Direction marks, zero-width spaces, soft hyphens and control characters. The emoji joiner stays.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const DASHES = /[\u058a\u05be\u1806\u2010-\u2015\u2212\u2e3a\u2e3b\u301c\ufe58\ufe63\uff0d]/g;

/** What every typed field goes through first. */
export const cleanText = typed =>
  String(typed ?? '')
    .replace(INVISIBLE, '')
    .replace(SURROGATES, found => (found.length === 2 ? found : ''))
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();

export const cleanLine = typed => cleanText(typed).replace(/\s+/g, ' ');

export const withPlainDashes = text => text.replace(DASHES, '-');

export const withoutSeparators = text => withPlainDashes(text).replace(/[\s-]/g, '');

export const withoutAccents = text => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** Length as a person sees it: an emoji or an accented letter is one character. */
export const countCharacters = countGraphemes;
