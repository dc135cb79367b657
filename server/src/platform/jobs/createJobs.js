import pLimit from 'p-limit';

/**
 * Runs each job, `{ name, everyMs, run(ctx) }`, on its own timer, so that a slow one holds up no
 * other. A job takes whatever is due from the database and is safe to run from several processes.
 */
export function createJobs(jobs, { newContext, log, metrics }) {
  const turns = new Map(jobs.map(job => [job, pLimit(1)]));
  const timers = new Map();
  let stopped = false;

  const runOnce = job => turns.get(job)(() => job.run(newContext()));

  async function repeat(job) {
    const endTimer = metrics.jobs.startTimer({ name: job.name });
    try {
      await runOnce(job);
      endTimer({ outcome: 'done' });
    } catch (err) {
      log.error({ err, job: job.name }, 'job failed');
      endTimer({ outcome: 'failed' });
    }
    if (!stopped) timers.set(job, setTimeout(repeat, job.everyMs, job));
  }

  return {
    start: () => jobs.forEach(repeat),

    /** One pass over every job, in order. */
    async runAll() {
      for (const job of jobs) await runOnce(job);
    },

    async stop() {
      stopped = true;
      timers.forEach(clearTimeout);
      await Promise.all([...turns.values()].map(inTurn => inTurn(() => {})));
    },
  };
}
