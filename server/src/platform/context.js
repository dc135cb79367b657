import { isStalePlan } from './database/PreparingClient.js';
import { statement } from './database/statement.js';
import { notFound } from './refusals.js';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

const finders = {};

const CONTEXT = {
  /** Selects the caller's own rows of a table that has a `patientId` or `doctorId` column. */
  own(table) {
    const { role, id } = this.caller;
    return this.db.selectFrom(table).where(`${table}.${role}Id`, '=', id);
  },

  /** One of the caller's rows, locked on request. Somebody else's is a 404. */
  async findOwn(table, id, { lock = false } = {}) {
    const find = (finders[table] ??= statement((ctx, given) =>
      ctx
        .own(table)
        .selectAll()
        .where('id', '=', given.id)
        .$if(given.lock, query => query.forNoKeyUpdate()),
    ));
    const [row] = await find(this, { id, lock });
    if (!row) throw notFound();
    return row;
  },

  /**
   * Runs `work` with a context whose `db` is one transaction. Inside another it joins that one.
   * Nothing in it may wait on the network: a slow gateway would hold its locks and connection.
   * It runs again when PostgreSQL ends it for a deadlock, so its only effects are queries and `publish`.
   */
  async transaction(work) {
    if (this.committed) return work(this);
    for (let tries = 1; ; tries++) {
      const committed = [];
      try {
        const result = await this.db
          .transaction()
          .execute(db => work(this.with({ db, committed })));
        committed.forEach(action => action());
        return result;
      } catch (err) {
        if (tries === MAX_TRIES || !(err.code === DEADLOCK || isStalePlan(err))) throw err;
        this.log.warn({ err }, 'transaction will be tried again');
      }
    }
  },

  /** Sends a frame to a channel's sockets on every process, once the transaction has committed. */
  publish(channel, frame) {
    if (this.committed) this.committed.push(() => this.bus.publish(channel, frame));
    else this.bus.publish(channel, frame);
  },

  with(fields) {
    return Object.assign(Object.create(this), fields);
  },
};

/** Gives the maker of the context that each request, frame and job run works with. */
export function createContext(parts) {
  const base = CONTEXT.with(parts);
  return fields => base.with({ now: parts.clock.now(), ...fields });
}
