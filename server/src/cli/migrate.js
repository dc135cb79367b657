import { migrate } from '../platform/database/migrate.js';
import { openParts } from './parts.js';

export default {
  usage: { migrate: 'Brings the database up to date, all or nothing' },

  async run(settings) {
    const { database } = await openParts(settings);
    const applied = await migrate(database.db);
    console.log(
      applied.length > 0 ? `Applied: ${applied.join(', ')}` : 'The database is up to date.',
    );
    await database.close();
  },
};
