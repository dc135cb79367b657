import { SECOND } from '@nogoya/rules';
import { AwsClient } from 'aws4fetch';
import { GatewayError } from './GatewayError.js';

const TIMEOUT_MS = 60 * SECOND;

/** File storage in any S3-compatible bucket. `url` is the bucket's own address. */
export function createS3Storage({ url, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  async function call(method, path, body) {
    const response = await client
      .fetch(`${url}/${path}`, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) })
      .catch(cause => {
        throw new GatewayError('s3_unreachable', { cause });
      });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isAlreadyGone = method === 'DELETE' && response.status === 404;
    if (!response.ok && !isAlreadyGone) throw new GatewayError(`s3_${response.status}`);
    return bytes;
  }

  return {
    put: (path, bytes) => call('PUT', path, bytes),
    get: path => call('GET', path),
    remove: path => call('DELETE', path),
  };
}
