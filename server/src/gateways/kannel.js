import { SECOND } from '@nogoya/rules';
import { GatewayError } from './GatewayError.js';

const TIMEOUT_MS = 8 * SECOND;
const PART_LENGTH = 160;
// The basic table of GSM 03.38. Kannel turns any other letter into "?" and still answers 202.
const GSM_7 = /^[A-Za-z0-9 \n@£$¥èéùìòÇØøÅå_ÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]+$/;

export const fitsOneSms = text => GSM_7.test(text) && text.length <= PART_LENGTH;

/** Sends SMS through Kannel's `sendsms` interface. */
export function createKannel({ url, username, password, from }) {
  async function call(fields, expectedStatus) {
    const query = new URLSearchParams({ username, password, from, ...fields });
    const response = await fetch(`${url}/cgi-bin/sendsms?${query}`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(cause => {
      throw new GatewayError('kannel_unreachable', { cause });
    });
    await response.text();
    if (response.status !== expectedStatus) {
      throw new GatewayError(`kannel_${response.status}`, { final: response.status < 500 });
    }
  }

  return {
    // Kannel checks the password first (403), and only then misses the receiver (400).
    check: () => call({ text: 'check' }, 400),

    /** `validMinutes` tells the operator when to give up, for a text that goes stale. */
    async send({ to, text, validMinutes }) {
      if (!fitsOneSms(text)) throw new GatewayError('sms_does_not_fit', { final: true });
      await call({ to, text, charset: 'UTF-8', coding: 0, validity: validMinutes }, 202);
    },
  };
}
