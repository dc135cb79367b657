const PRIVATE = /Awa|0707|diabète/;
const settled = () => new Promise(resolve => setTimeout(resolve));

function readNotes() {
  const error = new TypeError('Awa Koné\n    at diabète (0707:12:34)');
  return Object.assign(error, { phone: '0707123456', cause: new Error('diabète') });
}

/** A release build, just launched. */
function launch({ isLinked = true, hasFirebase = true } = {}) {
  jest.resetModules();
  const { TurboModuleRegistry } = require('react-native');
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => (name.includes('RNFB') ? isLinked : get(name)));
  const { phone } = require('../../dev/preview/phone/phone');
  phone.setState({ hasFirebase, crashReports: [] });
  const { usePreferences } = require('@store/preferences');
  const service = require('@services/app/crashReports');
  const nativeCrash = jest.fn();
  global.ErrorUtils.setGlobalHandler(nativeCrash);
  global.__DEV__ = false;
  service.keepTextOutOfCrashes();
  global.__DEV__ = true;

  const stops = service.startCrashReports();
  return {
    nativeCrash,
    signOut: () => Promise.all(stops.map(stop => stop())),
    sent: () => phone.getState().crashReports,
    answer(sendsCrashReports) {
      usePreferences.setState({ sendsCrashReports });
      return settled();
    },
    crash(thrown = readNotes()) {
      service.reportCrash(thrown);
      global.ErrorUtils.getGlobalHandler()(thrown, true);
    },
  };
}

it('sends nothing before the patient agrees, nor afterwards what happened before', async () => {
  const app = launch();
  app.crash();
  await app.answer(true);
  expect(app.sent()).toEqual([]);
});

it('reports the kind and place of an error, and none of its text', async () => {
  const app = launch();
  await app.answer(true);
  app.crash();

  const report = { message: 'TypeError', stack: expect.stringContaining('at readNotes') };
  expect(app.sent()).toEqual([report, report]);
  const [error, isFatal] = app.nativeCrash.mock.lastCall;
  expect(isFatal).toBe(true);
  expect(JSON.stringify([app.sent(), error, error.stack])).not.toMatch(PRIVATE);
});

it.each(['Awa Koné', { message: 'diabète' }, null, Object.assign(new Error(), { name: 'Awa' })])(
  'keeps the text out when %j is thrown',
  async thrown => {
    const app = launch();
    await app.answer(true);
    app.crash(thrown);
    expect(app.sent()).toHaveLength(2);
    expect(JSON.stringify(app.sent())).not.toMatch(PRIVATE);
  },
);

it.each([
  ['says no straight after yes', app => app.answer(false)],
  ['signs out', app => app.signOut()],
])('stops when the patient %s', async (_, withdraw) => {
  const app = launch();
  await Promise.all([app.answer(true), withdraw(app)]);
  app.crash();
  expect(app.sent()).toEqual([]);
});

it.each([{ isLinked: false }, { hasFirebase: false }])(
  'runs, and sends nothing, with %j',
  async build => {
    const app = launch(build);
    await app.answer(true);
    app.crash();
    expect(app.nativeCrash).toHaveBeenCalledTimes(1);
    expect(app.sent()).toEqual([]);
  },
);
