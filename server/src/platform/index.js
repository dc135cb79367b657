import { flag, record, text } from './input/shapes.js';
import { forgetLapsedLimits } from './limits.js';
import { notReady } from './refusals.js';

const health = {
  method: 'GET',
  url: '/health',
  summary: 'Answers once the server and its database are ready',
  description:
    'It answers 503 while the database is out of reach, and once the server is stopping.',
  access: ['public'],
  response: record({ ready: flag }),
  async handle({ db, isDraining }) {
    if (isDraining()) throw notReady();
    const asking = db.selectNoFrom(eb => eb.lit(true).as('ready')).executeTakeFirst();
    return asking.catch(() => Promise.reject(notReady()));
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
