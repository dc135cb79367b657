import { forgetLapsedLimits } from './limits.js';
import { flag, record, text } from './shapes.js';

const health = {
  method: 'GET',
  url: '/health',
  summary: 'Answers once the server and its database are ready',
  access: ['public'],
  response: record({ ready: flag }),
  handle: ({ db }) => db.selectNoFrom(eb => eb.lit(true).as('ready')).executeTakeFirst(),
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
