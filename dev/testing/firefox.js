import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import WebSocket from 'ws';
import { findBrowser } from './findBrowser.js';

const PREFERENCES = {
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
  'media.peerconnection.ice.loopback': true,
  'media.autoplay.default': 0,
};

async function remoteAddressOf({ stderr }) {
  for await (const line of createInterface(stderr)) {
    const [address] = line.match(/ws:\/\/127\.0\.0\.1:\d+/) ?? [];
    if (address) return address;
  }
  throw new Error('Firefox ended before it was ready.');
}

/**
 * Opens a page in the system's Firefox, with a made-up camera and microphone. Playwright drives
 * only its own build, so this speaks WebDriver BiDi. Gives `{ evaluate, close }`.
 */
export async function openInFirefox(url) {
  const program = findBrowser('FIREFOX', ['firefox-esr', 'firefox']);
  const profile = await mkdtemp(join(tmpdir(), 'nogoya-firefox-'));
  const lines = Object.entries(PREFERENCES).map(
    ([name, value]) => `user_pref("${name}", ${value});`,
  );
  await writeFile(join(profile, 'user.js'), lines.join('\n'));
  const options = ['--headless', '--no-remote', '--profile', profile, '--remote-debugging-port=0'];
  const firefox = spawn(program, options, { stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(firefox, 'exit');
  const kill = () => firefox.kill('SIGKILL');
  process.once('exit', kill);

  const socket = new WebSocket(`${await remoteAddressOf(firefox)}/session`);
  firefox.stderr.resume();
  await once(socket, 'open');
  let lastId = 0;

  async function ask(method, params) {
    const id = ++lastId;
    socket.send(JSON.stringify({ id, method, params }));
    for await (const [data] of on(socket, 'message')) {
      const { result, message = result?.exceptionDetails?.text, ...answer } = JSON.parse(data);
      if (answer.id !== id) continue;
      if (message) throw new Error(`${method}: ${message}`);
      return result;
    }
  }

  await ask('session.new', { capabilities: {} });
  const [{ context }] = (await ask('browsingContext.getTree', {})).contexts;
  await ask('browsingContext.navigate', { context, url, wait: 'complete' });

  return {
    async evaluate(work, given) {
      const { result } = await ask('script.evaluate', {
        expression: `Promise.resolve((${work})(${JSON.stringify(given)})).then(JSON.stringify)`,
        target: { context },
        awaitPromise: true,
      });
      return result.value && JSON.parse(result.value);
    },

    async close() {
      process.off('exit', kill);
      socket.terminate();
      kill();
      await exited;
      await rm(profile, { recursive: true, maxRetries: 5 });
    },
  };
}
