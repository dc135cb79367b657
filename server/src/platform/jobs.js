/**
 * Runs each job, `{ name, everyMs, run(ctx) }`, on its own timer, so that a slow one holds up no
 * other. A job takes whatever is due from the database and is safe to run from several processes.
 */
export function createJobs(jobs, { newContext, log, metrics }) {
  const runs = new Map();
  const timers = new Map();
  let stopped = false;

  function runOnce(job) {
    const run = () => job.run(newContext());
    const next = (runs.get(job) ?? Promise.resolve()).then(run, run);
    runs.set(job, next);
    return next;
  }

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
      await Promise.allSettled(runs.values());
    },
  };
}
