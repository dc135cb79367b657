import pg from 'pg';

const MAX_STATEMENTS = 500;
/** A statement with more is a bulk one, whose text seldom comes again. */
const MAX_VALUES = 30;

/** A migration has changed the columns that a prepared statement gives. */
export const isStalePlan = error => error.routine === 'RevalidateCachedQuery';

/** Names its statements, so that PostgreSQL parses and plans each once for the connection. */
export class PreparingClient extends pg.Client {
  #names = new Map();
  #named = 0;

  async query(text, values = []) {
    const run = () => super.query({ name: this.#nameOf(text, values), text, values });
    try {
      return await run();
    } catch (error) {
      if (!isStalePlan(error)) throw error;
      this.#names.clear();
      // In a transaction this fails too, and the first error has the transaction tried again.
      return run().catch(second => Promise.reject(second.code === '25P02' ? error : second));
    }
  }

  #nameOf(text, { length }) {
    const isWorthIt = length > 0 && length <= MAX_VALUES && this.#names.size < MAX_STATEMENTS;
    if (isWorthIt && !this.#names.has(text)) this.#names.set(text, `s${this.#named++}`);
    return this.#names.get(text);
  }
}
