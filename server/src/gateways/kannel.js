import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { SECOND } from '@nogoya/rules';
import { GatewayError } from './GatewayError.js';

const TIMEOUT_MS = 8 * SECOND;
const PART_LENGTH = 160;
const TOP_PRIORITY = 3;
// The basic table of GSM 03.38. Kannel turns any other letter into "?" and still answers 202.
const GSM_7 = /^[A-Za-z0-9 \n@£$¥èéùìòÇØøÅå_ÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]+$/;

export const fitsOneSms = text => GSM_7.test(text) && text.length <= PART_LENGTH;

/** Kannel's errors are sentences. Only words are kept, since what follows may be a phone number. */
const providerCodeIn = body =>
  body
    .match(/^[a-z][a-z ()/-]{0,58}[a-z]/i)?.[0]
    .toLowerCase()
    .replace(/[^a-z]+/g, '-');

/** Sends SMS through Kannel's `sendsms` interface. */
export function createKannel({ url, username, password, from }) {
  // Unlike `fetch`, these say whether a request that got no answer had left.
  const { get } = new URL(url).protocol === 'https:' ? https : http;

  async function call(fields, expectedStatus) {
    const query = new URLSearchParams({ username, password, from, ...fields });
    const request = get(`${url}/cgi-bin/sendsms?${query}`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    let mayHaveGone = false;
    request.on('finish', () => (mayHaveGone = true)).on('error', () => {});
    const [response] = await once(request, 'response').catch(cause => {
      throw new GatewayError(mayHaveGone ? 'kannel_silent' : 'kannel_unreachable', {
        cause,
        mayHaveGone,
      });
    });

    const { statusCode } = response;
    const body = await readText(response).catch(() => '');
    if (statusCode !== expectedStatus) {
      throw new GatewayError(`kannel_${statusCode}`, {
        final: statusCode < 500,
        // A proxy in front of Kannel has given up waiting for it.
        mayHaveGone: statusCode === 504,
        providerCode: providerCodeIn(body),
      });
    }
  }

  return {
    // Kannel checks the password first (403), and only then misses the receiver (400).
    check: () => call({ text: 'check' }, 400),

    /**
     * `validMinutes` tells the operator when to give up, for a text that goes stale. `urgency`,
     * 0 being the most, also orders Kannel's own queue for a slow operator link.
     */
    async send({ to, text, validMinutes, urgency = 0 }) {
      if (!fitsOneSms(text)) throw new GatewayError('sms_does_not_fit', { final: true });
      const priority = Math.max(0, TOP_PRIORITY - urgency);
      await call({ to, text, charset: 'UTF-8', coding: 0, validity: validMinutes, priority }, 202);
    },
  };
}
