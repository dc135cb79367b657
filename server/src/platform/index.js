import { sql } from 'kysely';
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
  async handle(ctx) {
    if (!(await isReady(ctx))) throw notReady();
    return { ready: true };
  },
};

const service = {
  method: 'GET',
  url: '/service',
  summary: 'The numbers that the app shows, as the operator has set them',
  access: ['public'],
  response: record({ supportPhone: text, orangeUssd: text }),
  handle: ({ settings }) => ({
    supportPhone: settings.supportPhone,
    orangeUssd: settings.orange.ussd,
  }),
};

export default { routes: [health, service], jobs: [forgetLapsedLimits] };
