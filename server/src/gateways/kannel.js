import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { SECOND } from '@nogoya/rules';
import { isSameSecret } from '../platform/keys.js';
import { GatewayError } from './GatewayError.js';

export const SMS_REPORT_PATH = '/sms/refused';

const TIMEOUT_MS = 8 * SECOND;
const PART_LENGTH = 160;
const TOP_PRIORITY = 3;
// To report deliveries too, Kannel would remember for ever each SMS whose operator sends no report.
const REFUSED_BY_OPERATOR = 16;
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
export function createKannel({ url, username, password, from }, publicUrl) {
  // Unlike `fetch`, these say whether a request that got no answer had left.
  const { get } = new URL(url).protocol === 'https:' ? https : http;
  const reportKey = createHmac('sha256', password).update('report').digest('hex');
  const reports = {
    'dlr-mask': REFUSED_BY_OPERATOR,
    'dlr-url': `${publicUrl}${SMS_REPORT_PATH}?key=${reportKey}&answer=%A`,
  };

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
    return body;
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
      const sms = { to, text, charset: 'UTF-8', coding: 0, validity: validMinutes, priority };
      const answer = await call({ ...sms, ...reports }, 202);
      // Any other number says that it waits for a link to an operator.
      return { providerCode: answer.startsWith('0') ? undefined : providerCodeIn(answer.slice(3)) };
    },

    /** Gives the operator's code, such as SMPP's 0x0000000b, or nothing if this is not Kannel's. */
    readReport: ({ key = '', answer = '' }) =>
      isSameSecret(reportKey, key) && (answer.match(/0x[0-9a-f]{8}/)?.[0] ?? 'unstated'),
  };
}
