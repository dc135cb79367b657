// `docker compose` with no engine. Compose itself reads the file. A service's command then runs on
// this machine with that service's environment, its volumes being folders in the current one.
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const [, , action, ...rest] = process.argv.slice(1);
const compose = (...args) => execFileSync('docker-compose', args, { encoding: 'utf8' });
const { services } = JSON.parse(compose('--profile', '*', 'config', '--format', 'json'));
const [name, ...args] = rest.slice(rest.findIndex(word => !word.startsWith('-')));
const { host, hostname: PGHOST, port: PGPORT } = new URL(process.env.TEST_DATABASE_URL);

const runHere = ([program, ...words], env) =>
  execFileSync(program, words, { env: { PATH: process.env.PATH, ...env }, stdio: 'inherit' });

function checkNames() {
  const unknown = rest.find(word => !word.startsWith('-') && !services[word]);
  if (unknown) throw new Error(`No such service: ${unknown}`);
}

const ACTIONS = {
  up: checkNames,
  stop: checkNames,
  exec: () => runHere(args, { ...services[name].environment, PGHOST, PGPORT }),

  run() {
    const { entrypoint, environment, volumes } = services[name];
    function onThisMachine(text) {
      const volume = volumes.find(({ target }) => text.startsWith(target));
      if (volume) return resolve(volume.source) + text.slice(volume.target.length);
      if (text.startsWith('/')) return resolve('inside-the-container') + text;
      return text.replace('@postgres/', `@${host}/`);
    }
    const env = Object.entries(environment).map(([key, value]) => [key, onThisMachine(value)]);
    runHere(
      [...(entrypoint ?? ['nogoya-server']), ...args].map(onThisMachine),
      Object.fromEntries(env),
    );
  },
};

ACTIONS[action]();
