import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND, shift } from '@nogoya/rules';
import { AwsClient } from 'aws4fetch';
import { GatewayError } from './GatewayError.js';
import { NO_SUCH_FILE } from './storage.js';

const TRIES = 3;
const RETRY_MS = 100;
const REST_MS = 15 * SECOND;

/** File storage in any S3-compatible bucket. `url` is the bucket's own address. */
export function createS3Storage({ url, timeoutSeconds, ...credentials }, clock) {
  const signer = new AwsClient({ ...credentials, service: 's3' });
  // Unlike `fetch`, these limit silence and not the whole time, and make no copy of a body.
  const transport = new URL(url).protocol === 'https:' ? https : http;
  const timeout = timeoutSeconds * SECOND;
  let restsUntil;

  /** A bucket that has hung is left alone for a while, so that nobody else waits for it. */
  function checkUp() {
    if (restsUntil > clock.now()) throw new GatewayError('s3_silent');
  }

  function fail(cause) {
    throw cause instanceof GatewayError ? cause : new GatewayError('s3_unreachable', { cause });
  }

  async function tryOnce(method, path, pieces) {
    checkUp();
    const signed = await signer.sign(`${url}/${path}`, { method });
    const headers = Object.fromEntries(signed.headers);
    if (pieces) headers['content-length'] = pieces.reduce((sum, { length }) => sum + length, 0);
    const request = transport.request(signed.url, { method, headers, timeout });
    request.on('error', () => {});
    request.on('timeout', () => {
      restsUntil = shift(clock.now(), REST_MS);
      request.destroy(new GatewayError('s3_silent'));
    });
    pieces?.forEach(piece => request.write(piece));

    const [response] = await once(request.end(), 'response').catch(fail);
    const { statusCode } = response;
    if (statusCode < 300 || (method === 'DELETE' && statusCode === 404)) return response;
    const providerCode = (await text(response).catch(fail)).match(/<Code>(\w{1,60})</)?.[1];
    throw new GatewayError(providerCode === 'NoSuchKey' ? NO_SUCH_FILE : `s3_${statusCode}`, {
      final: statusCode < 500 && statusCode !== 429,
      providerCode,
    });
  }

  async function call(...request) {
    for (let tries = 1; ; tries++) {
      try {
        return await tryOnce(...request);
      } catch (error) {
        if (error.final || error.code === 's3_silent' || tries === TRIES) throw error;
        await sleep(tries * RETRY_MS);
      }
    }
  }

  const bodyOf = response => buffer(response).catch(fail);

  return {
    checkUp,
    put: (path, bytes) => call('PUT', path, [bytes].flat()).then(bodyOf),
    get: path => call('GET', path).then(bodyOf),
    remove: path => call('DELETE', path).then(bodyOf),

    async *stream(path) {
      const response = await call('GET', path);
      try {
        for await (const chunk of response) {
          // A reader that is slow is no silence of the bucket's.
          response.req.setTimeout(0);
          yield chunk;
          response.req.setTimeout(timeout);
        }
      } catch (cause) {
        fail(cause);
      }
    },
  };
}
