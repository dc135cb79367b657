import { sql } from 'kysely';
import { refusalsWith } from './http/openApi.js';
import { flag, record, text } from './input/shapes.js';
import { forgetLapsedLimits } from './limits.js';
import { notReady } from './refusals.js';

async function isReady({ db, bus, isDraining }) {
  if (isDraining() || bus.isDeaf()) return false;
  return sql`select`.execute(db).then(Boolean, () => false);
}

const health = {
  method: 'GET',
  url: '/health',
  summary: 'Answers once the server and its database are ready',
  description:
    'It answers 503 while the database or the other processes are out of reach, and once the server is stopping.',
  access: ['public'],
  response: record({ ready: flag }),
  openApi: { responses: refusalsWith([503]) },
  async handle(ctx) {
    if (!(await isReady(ctx))) throw notReady();
    return { ready: true };
  },
};

const service = {
  method: 'GET',
  url: '/service',
  summary: 'The numbers that the app shows, and its minimum version if there is one',
  access: ['public'],
  response: record({
    supportPhone: text,
    orangeUssd: text,
    minAppVersion: text,
    androidAppUrl: text,
    iosAppUrl: text,
  }),
  handle: ({ settings }) => ({
    supportPhone: settings.supportPhone,
    orangeUssd: settings.orange.ussd,
    ...settings.app,
  }),
};

export default {
  routes: [health, service],
  jobs: [forgetLapsedLimits],
  gauges: [{ name: 'ready', help: '1 while /health answers 200', read: isReady }],
};
