import { SMS_REPORT_PATH } from '../gateways/kannel.js';
import { fields, text } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';

export default {
  method: 'GET',
  url: SMS_REPORT_PATH,
  summary: 'Where Kannel says that an operator has refused an SMS, which is logged and counted',
  access: ['public'],
  query: fields({}, { key: text, answer: text }),

  handle({ sms, log, metrics }, { query }) {
    const providerCode = sms.readReport(query);
    if (!providerCode) throw notFound();
    const labels = { gateway: 'sms', call: 'report' };
    log.warn({ ...labels, providerCode }, 'an operator refused an SMS');
    metrics.gatewayCalls.inc({ ...labels, outcome: 'refused', provider_code: providerCode });
  },
};
