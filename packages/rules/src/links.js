import { forDisplay } from './display.js';

const GAP = '[ \\u00a0\\u202f.\\u2010-\\u2013-]?';
const NO_DATE = '(?!\\d\\d[.-]\\d\\d[.-]\\d{4}\\s)';
const IVORIAN = `${NO_DATE}(?:\\(?(?:\\+|00)?225\\)?${GAP})?(?:0[157]|2[157])(?:${GAP}\\d){8}`;
const FOREIGN = `\\+(?!225)[1-9](?:${GAP}\\d){8,13}`;
const LABEL = '[a-z0-9-]{1,63}';
const NAMED = `(?:https://|www\\.)(?:${LABEL}\\.){1,8}[a-z][a-z0-9-]+(?::\\d{1,5})?`;
const BARE = `(?:${LABEL}\\.){1,8}(?:ci|com|org|net|fr)`;
const PATH = '(?:[/?#][^\\s<>"«»]*[^\\s<>"«».,;:!?)\\]’\'])?/?';

// An address ends where its host does, so "https://labo.ci@other.com" is no link to labo.ci.
const HOST_END = '(?![.:]*[\\w@\\u00c0-\\u1fff-])';
const OPENERS = '\\s(\\[«"“\'’:,;';
const NUMBER = `(^|[${OPENERS}/°])(${IVORIAN}|${FOREIGN})(?!\\d)`;
const ADDRESS = `(^|[${OPENERS}])((?:${NAMED}|${BARE})${HOST_END}${PATH})`;
const LINK = new RegExp(`${NUMBER}|${ADDRESS}`, 'gi');

function linkOf(number, address) {
  if (number) {
    const digits = number.replace(/[^+\d]/g, '');
    return { text: number, number: digits.replace(/^(00)?225/, '+225') };
  }
  const rest = address.replace(/^https:\/\//i, '');
  return { text: address, url: `https://${rest}`, host: rest.split(/[/?#:]/)[0].toLowerCase() };
}

/** Cuts a message into parts: `{ text, shown }`, some with a `number`, or an https `url` and its `host`. */
export function splitLinks(message) {
  const parts = [];
  let end = 0;
  for (const found of message.matchAll(LINK)) {
    const [whole, beforeNumber, number, before = beforeNumber, address] = found;
    parts.push({ text: message.slice(end, found.index) + before }, linkOf(number, address));
    end = found.index + whole.length;
  }
  return [...parts, { text: message.slice(end) }]
    .filter(part => part.text)
    .map(part => ({ ...part, shown: forDisplay(part.text, message) }));
}
