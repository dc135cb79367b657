import { spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { freePort } from '../server/freePort.js';
import { whenListening } from './waiting.js';

const LOOPBACK = '127.0.0.1';
const PATH = `${process.env.PATH}:/usr/sbin:/usr/lib/kannel/test`;

const configOf = ports => `
group = core
admin-port = ${ports.admin}
admin-interface = ${LOOPBACK}
admin-password = test
smsbox-port = ${ports.box}
smsbox-interface = ${LOOPBACK}

group = smsc
smsc = fake
port = ${ports.operator}
our-host = ${LOOPBACK}

group = smsbox
bearerbox-host = ${LOOPBACK}
sendsms-port = ${ports.sendsms}
sendsms-interface = ${LOOPBACK}

group = sendsms-user
username = nogoya
password = test
max-messages = 3
concatenation = true
`;

/** Debian's Kannel on loopback, with its fake operator. `received()` lists each SMS part. */
export async function startRealKannel(configPath) {
  const [admin, box, operator, sendsms] = await Promise.all([1, 2, 3, 4].map(freePort));
  await writeFile(configPath, configOf({ admin, box, operator, sendsms }));

  const children = [];
  const start = (program, args, stdio = 'ignore') =>
    children[children.push(spawn(program, args, { env: { PATH }, stdio })) - 1];
  start('bearerbox', [configPath]);
  await whenListening(box);
  start('smsbox', [configPath]);
  await whenListening(sendsms);

  let output = '';
  start('fakesmsc', ['-H', LOOPBACK, '-r', operator, '-m', '0', '1 2 text x'], 'pipe')
    .stderr.setEncoding('utf8')
    .on('data', text => (output += text));

  return {
    env: {
      KANNEL_URL: `http://${LOOPBACK}:${sendsms}`,
      KANNEL_USERNAME: 'nogoya',
      KANNEL_PASSWORD: 'test',
    },
    received: () => [...output.matchAll(/Got message \d+: <(.*)>/g)].map(([, part]) => part),
    close: () => children.forEach(child => child.kill('SIGKILL')),
  };
}
