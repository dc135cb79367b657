import Fastify from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

const SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

/** Labels hold a route's pattern or a job's name, and so nothing about a person. */
export function createMetrics() {
  const registry = new Registry();
  const described = (name, help) => ({ name: `nogoya_${name}`, help, registers: [registry] });
  const durations = (name, help, labelNames) =>
    new Histogram({ ...described(`${name}_duration_seconds`, help), labelNames, buckets: SECONDS });

  return {
    requests: durations('request', 'Time to answer a request', ['method', 'route', 'status']),
    jobs: durations('job', 'Time of one run of a job', ['name', 'outcome']),
    gatewayCalls: new Counter({
      ...described('gateway_calls_total', 'Calls to SMS, mail, storage and the wallets'),
      labelNames: ['gateway', 'call', 'outcome', 'provider_code'],
    }),
    lostFiles: new Counter(described('lost_files_total', 'Reads of a missing or damaged file')),

    watch: (name, help, read) =>
      new Gauge({
        ...described(name, help),
        async collect() {
          this.set(Number(await read()));
        },
      }),

    /** Serves `/metrics` on a port of its own, which the proxy never makes public. */
    async serve({ host, port }) {
      collectDefaultMetrics({ register: registry });
      const app = Fastify().get('/metrics', (request, reply) => {
        reply.type(registry.contentType);
        return registry.metrics();
      });
      await app.listen({ host, port });
      return { close: () => app.close() };
    },
  };
}
