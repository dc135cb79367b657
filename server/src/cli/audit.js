import { compileShape, shapeRefusal } from '../platform/input/validation.js';
import { toCsv } from '../platform/toCsv.js';
import { readAudit } from '../support/audit.js';
import { withContext } from './parts.js';

const COLUMNS = Object.keys(readAudit.response.properties.items.items.properties);
const isQuery = compileShape(readAudit.query);

export default {
  usage: {
    'audit [--staff NAME] [--from 2027-03-01] [--until 2027-03-31]':
      'Prints, as CSV, what members of staff did',
  },
  options: { staff: { type: 'string' }, from: { type: 'string' }, until: { type: 'string' } },

  async run(settings, { staff, from, until }) {
    const query = { staff, from, until };
    if (!isQuery(query)) throw shapeRefusal(isQuery.errors);
    await withContext(settings, async ctx => {
      do {
        const { items, nextCursor } = await readAudit.handle(ctx, { query });
        process.stdout.write(toCsv(items, COLUMNS, { isStart: !query.cursor }));
        query.cursor = nextCursor;
      } while (query.cursor);
    });
  },
};
