import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import { build } from 'vite';
import WebSocket from 'ws';
import previewConfig from '../preview/vite.config.js';
import { waitUntil } from '../testing/waiting.js';

const here = path => fileURLToPath(new URL(path, import.meta.url));

async function compileApp(globalNames) {
  const config = previewConfig({ mode: 'production' });
  config.resolve.alias.unshift(
    { find: '@push-gateway', replacement: here('push.js') },
    { find: 'react-native-toast-message', replacement: here('toasts.js') },
  );
  const [{ output }] = await build({
    ...config,
    configFile: false,
    logLevel: 'error',
    define: { ...config.define, 'process.env.NODE_ENV': '"production"' },
    build: {
      write: false,
      minify: false,
      lib: { entry: here('app.js'), name: 'app', formats: ['iife'] },
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
  });
  return compileFunction(`${output[0].code}\nreturn app;`, globalNames);
}

/** The globals of one run of the app. `kill` stops its timers and its traffic, with no goodbye. */
function createProcess({ world, flashValues, clockSkewMs, isOnline }) {
  const cleanUps = [];
  const run = { requests: [], underWay: 0, isDead: false };
  const killable =
    (start, stop) =>
    (...args) => {
      const timer = run.isDead ? undefined : start(...args);
      cleanUps.push(() => stop(timer));
      return timer;
    };
  const now = () => world.now().getTime() + clockSkewMs;

  const own = {
    flashValues,
    crypto,
    // Moment's locale file only looks for this, to choose its module format.
    require() {},
    location: new URL(world.url),
    setTimeout: killable(setTimeout, clearTimeout),
    setInterval: killable(setInterval, clearInterval),
    Date: class extends Date {
      static now = now;
    },
    WebSocket: class extends WebSocket {
      constructor(url) {
        super(url);
        cleanUps.push(() => this.terminate());
        if (!isOnline() || run.isDead) queueMicrotask(() => this.terminate());
      }
    },
    async fetch(request) {
      if (!isOnline() || run.isDead) throw new TypeError('fetch failed');
      run.requests.push(`${request.method} ${new URL(request.url).pathname}`);
      run.underWay++;
      try {
        const response = await fetch(request);
        return new Response(response.body && (await response.arrayBuffer()), response);
      } finally {
        run.underWay--;
      }
    },
  };
  run.globals = { ...own, globalThis: { Request, Response, ReadableStream, TextEncoder, ...own } };
  run.kill = () => {
    run.isDead = true;
    cleanUps.forEach(cleanUp => cleanUp());
  };
  return run;
}

let compiled;

/** A phone whose storage, alarms and switches outlive the runs of the real app on it. */
export function headlessPhone(world, { clockSkewMs = 0, switches } = {}) {
  const flashValues = new Map([
    ['async-storage/settings', JSON.stringify({ state: { language: 'fr' }, version: 1 })],
  ]);
  let run;
  let isOpen = false;

  const device = {
    storage: flashValues,
    app: null,
    requests: () => run.requests,
    tray: () => device.app.tray.getState(),
    status: () => device.app.useSession.getState().status,
    set: changes => device.app.phone.setState(changes),
    kill: () => run?.kill(),

    /** Leaves a PIN on the phone as 1.0.0 stored it, which the server never heard of. */
    lockAsVersion1(pin) {
      const lock = { pin, acceptsFingerprint: false, wrongTries: 0 };
      const session = JSON.parse(flashValues.get('keystore/session'));
      flashValues.set('keystore/session', JSON.stringify({ ...session, lock }));
    },

    /** Starts the app as Android does for an alarm or a push: with no screen. */
    async wake() {
      device.kill();
      run = createProcess({
        world,
        flashValues,
        clockSkewMs,
        isOnline: () => device.app.phone.getState().online,
      });
      compiled ??= compileApp(Object.keys(run.globals));
      const isFirstRun = !device.app;
      device.app = (await compiled)(...Object.values(run.globals));
      device.set({ ...(isFirstRun && switches), inFront: false });
      device.app.listenForNotices();
      device.app.listenForWakes();
      isOpen = false;
    },

    /** Plays the system's periodic wake of a closed app, until the app says that it is done. */
    async wakePeriodically() {
      await device.wake();
      await device.app.runBackgroundTasks();
    },

    async open() {
      await device.wake();
      device.set({ inFront: true });
      device.app.launch();
      isOpen = true;
      await device.settle();
    },

    async signIn(patient) {
      if (!isOpen) await device.open();
      await device.app.beginSession({ ...(await patient.tokens()), hasProfile: true });
      await device.settle();
    },

    /** Waits until the app has heard all that the server had to say, and has finished with it. */
    async settle() {
      const { socket, phone, whenLedgerIdle } = device.app;
      if (isOpen) await waitUntil(() => device.status() !== 'starting');

      let hasAnswered = false;
      const stop = socket.on('pong', () => (hasAnswered = true));
      await waitUntil(() => {
        if (hasAnswered || device.status() !== 'signedIn' || !phone.getState().online) return true;
        socket.send({ type: 'ping' });
      });
      stop();

      for (let quietTurns = 0; quietTurns < 10; quietTurns = run.underWay ? 0 : quietTurns + 1) {
        if (run.underWay) await waitUntil(() => !run.underWay);
        await whenLedgerIdle();
        await nextTurn();
      }
    },
  };
  return device;
}
