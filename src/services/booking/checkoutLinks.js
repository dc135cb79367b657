import { CHECKOUT_RETURN_PATH } from '@nogoya/rules';

const PROVIDER_ORIGIN = /^https:\/\/([a-z0-9-]+\.)*(wave\.com|orange-money\.com|orange\.com)$/;

function split(url) {
  const [, origin = '', path] = url.match(/^(https?:\/\/[^/?#]+)([^?#]*)/i) ?? [];
  return { origin: origin.toLowerCase(), path };
}

/**
 * What to do with an address that a checkout page leads to: 'load' it, 'return' to the app, hand
 * it to 'wave' or to the 'system', or 'ignore' it. Only a provider's pages show under our title.
 */
export function judgeLink(url, checkoutUrl) {
  if (/^(wave:|intent:.*;scheme=wave;)/i.test(url)) return 'wave';
  const { origin, path } = split(url);
  if (path?.endsWith(CHECKOUT_RETURN_PATH) && !PROVIDER_ORIGIN.test(origin)) return 'return';
  if (url === 'about:blank' || origin === split(checkoutUrl).origin || PROVIDER_ORIGIN.test(origin))
    return 'load';
  return /^(https|tel):/i.test(url) ? 'system' : 'ignore';
}
