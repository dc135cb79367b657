import { logStaffAction } from './accounts/accessLog.js';
import { authenticate } from './accounts/authenticate.js';
import { AREAS } from './areas.js';
import { watchGateways } from './gateways/watched.js';
import { createContext } from './platform/context.js';
import { createHttp } from './platform/http/createHttp.js';
import { createJobs } from './platform/jobs/createJobs.js';
import { createKeys } from './platform/keys.js';
import { createMetrics } from './platform/metrics.js';
import { createBus } from './platform/socket/bus.js';
import { createHub } from './platform/socket/hub.js';

/**
 * The server, as a function of its parts: `settings`, `database`, `clock`, `log` and `gateways`
 * (mail, sms, storage, wallets, push). `moreAreas` adds routes and jobs to the product's own.
 */
export async function createServer({ settings, database, clock, log, gateways, moreAreas = [] }) {
  const areas = [...AREAS, ...moreAreas];
  const gather = name => areas.flatMap(area => area[name] ?? []);

  let isDraining = false;
  const metrics = createMetrics();
  const bus = await createBus(database, log);
  const keys = createKeys(settings.secrets);
  const newContext = createContext({
    settings,
    db: database.db,
    clock,
    log,
    bus,
    keys,
    isDraining: () => isDraining,
    metrics,
    ...watchGateways(gateways, { metrics, log }),
  });
  const jobs = createJobs(gather('jobs'), { newContext, log, metrics });
  const app = await createHttp({
    settings,
    clock,
    log,
    metrics,
    newContext,
    authenticate,
    logStaffAction,
    routes: gather('routes'),
  });
  const hub = createHub({
    server: app.server,
    newContext,
    authenticate,
    frames: gather('frames'),
    closeHandlers: gather('onSocketClose'),
  });
  for (const plugin of gather('plugin')) await plugin(app, newContext);

  metrics.watch('sockets', 'Open sockets', hub.count);
  metrics.watch('database_waiting', 'Queries waiting for a connection', database.countWaiting);
  for (const { name, help, read } of gather('gauges'))
    metrics.watch(name, help, () => read(newContext()).catch(() => NaN));

  return {
    app,
    jobs,
    hub,
    metrics,
    newContext,

    /** Has `/health` tell the proxy to send no more, while whatever still comes is served. */
    drain() {
      isDraining = true;
    },

    /** Stops taking work, lets what is under way finish, then lets go of the database. */
    async close() {
      await Promise.all([hub.close(), jobs.stop()]);
      await app.close();
      await bus.close();
      await database.close();
    },
  };
}
