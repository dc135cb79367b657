import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../server/freePort.js';
import { waitUntil } from './waiting.js';

const KEYS = { accessKey: 'nogoya', secretKey: 'for-tests-only' };
const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** SeaweedFS on loopback, with one bucket. `env` holds the server settings that point at it. */
export async function startSeaweed(folder) {
  await mkdir(folder);
  await writeFile(
    join(folder, 's3.json'),
    JSON.stringify({
      identities: [{ name: 'nogoya', credentials: [KEYS], actions: ['Admin', 'Read', 'Write'] }],
    }),
  );
  const ports = await Promise.all(PORT_OPTIONS.map(freePort));
  const options =
    '-ip=127.0.0.1 -ip.bind=127.0.0.1 -dir=. -master.telemetry=false -master.raftHashicorp -master.volumeSizeLimitMB=32 -volume.minFreeSpace=1MiB -s3 -s3.config=s3.json -s3.port.iceberg=0';
  const weed = spawn(
    'weed',
    [
      'server',
      ...options.split(' '),
      ...PORT_OPTIONS.map((name, index) => `-${name}=${ports[index]}`),
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  await once(weed, 'spawn');

  const url = `http://127.0.0.1:${ports[0]}/documents`;
  const client = new AwsClient({
    accessKeyId: KEYS.accessKey,
    secretAccessKey: KEYS.secretKey,
    service: 's3',
    retries: 0,
  });
  const put = (address, body) =>
    client.fetch(address, { method: 'PUT', body }).then(
      ({ ok }) => ok,
      () => false,
    );
  return {
    env: { S3_URL: url, S3_ACCESS_KEY: KEYS.accessKey, S3_SECRET_KEY: KEYS.secretKey },
    ready: waitUntil(() => put(url)).then(() => waitUntil(() => put(`${url}/ready`, 'yes'))),
    close: () => weed.kill('SIGKILL'),
  };
}
