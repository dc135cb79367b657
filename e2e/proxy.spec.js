import { execFileSync, spawn } from 'node:child_process';
import { freePort } from '@nogoya/dev/server/freePort.js';
import { createClient } from '@nogoya/dev/testing/client.js';
import { createScratchDatabase } from '@nogoya/dev/testing/postgres.js';
import { whenListening } from '@nogoya/dev/testing/waiting.js';
import { startWorld } from '@nogoya/dev/testing/world.js';
import { expect, test } from '@playwright/test';

const closers = [];
test.afterAll(async () => {
  for (const close of closers.reverse()) await close();
});

/** Runs the Caddyfile as it ships, but with no TLS and on loopback only. */
async function startCaddy(servers) {
  const port = await freePort();
  const env = {
    PATH: process.env.PATH,
    HOME: test.info().outputPath(),
    API_HOST: `http://127.0.0.1:${port}`,
    SERVERS: servers.map(({ url }) => new URL(url).host).join(' '),
  };
  const config = JSON.parse(execFileSync('caddy', ['adapt', '-c', 'deploy/Caddyfile'], { env }));
  config.apps.http.servers.srv0.listen = [`127.0.0.1:${port}`];
  const caddy = spawn('caddy', ['run', '-c', '-'], { env, stdio: ['pipe', 'ignore', 'ignore'] });
  caddy.stdin.end(JSON.stringify({ ...config, admin: { disabled: true } }));
  closers.push(() => caddy.kill('SIGKILL'));
  await whenListening(port);
  return createClient(env.API_HOST);
}

test('Caddy sends nothing to a process that is not ready', async () => {
  const database = await createScratchDatabase();
  const servers = await Promise.all(
    ['1', '2'].map(SUPPORT_PHONE =>
      startWorld({ databaseUrl: database.url, env: { SUPPORT_PHONE } }),
    ),
  );
  closers.push(database.drop, ...servers.map(server => server.close));
  const proxy = await startCaddy(servers);
  async function whoAnswers() {
    const answers = await Promise.all(Array.from({ length: 30 }, () => proxy.get('/service')));
    return [...new Set(answers.map(({ body }) => body.supportPhone))].sort();
  }

  await expect.poll(whoAnswers).toEqual(['1', '2']);
  servers[0].drain();
  await expect.poll(whoAnswers).toEqual(['2']);
});
