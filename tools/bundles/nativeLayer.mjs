const SCREEN = { width: 360, height: 760, scale: 2, fontScale: 1 };
const INSETS = { top: 24, right: 0, bottom: 0, left: 0 };
const ERROR_LEVEL = 3;

/** Any method that `known` lacks exists too, and resolves with nothing. */
const permissive = (known = {}) =>
  new Proxy(known, {
    get: (target, name) => (name in target || name === 'then' ? target[name] : async () => {}),
  });

const withConstants = (constants, methods) => ({
  getConstants: () => constants,
  ...constants,
  ...methods,
});

/** The least that the app needs of a phone to draw its first screen. It proves nothing native. */
export function createNativeLayer({ platform, hasFirebase }) {
  const errors = [];
  const texts = [];
  const crashes = [];
  const disk = new Map();
  const timers = [];
  const later =
    start =>
    (...args) =>
      timers.push(start(...args));
  const cancel = id => clearTimeout(timers[id - 1]);

  const modules = {
    PlatformConstants: withConstants({
      Version: 34,
      osVersion: '17.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    RNDeviceInfo: withConstants({ appVersion: '1.2.3' }),
    SourceCode: withConstants({ scriptURL: 'file:///index.bundle' }),
    AppState: withConstants({ initialAppState: 'active' }),
    ExceptionsManager: { reportException: crash => crashes.push(crash) },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: {
      now: () => performance.now(),
      timeOrigin: () => 0,
      getSupportedPerformanceEntryTypes: () => [],
    },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { insets: INSETS, frame: { x: 0, y: 0, ...SCREEN } },
    }),
    RNCNetInfo: { getCurrentState: async () => ({ type: 'none', isConnected: false }) },
    RNGetRandomValues: {
      getRandomBase64: length =>
        'B'.repeat(Math.ceil((length * 4) / 3)) + '=='.slice(0, (length * 2) % 3),
    },
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    RNCAsyncStorage: {
      multiGet: (keys, done) =>
        done(
          null,
          keys.map(key => [key, disk.get(key) ?? null]),
        ),
      multiSet: (pairs, done) => done(pairs.forEach(pair => disk.set(...pair))),
    },
    NogoyaDevice: { isSecretInClear: async () => false },
    NativeRNFBTurboApp: withConstants({
      NATIVE_FIREBASE_APPS: hasFirebase ? [{ appConfig: { name: '[DEFAULT]' }, options: {} }] : [],
    }),
    NativeRNFBTurboCrashlytics: withConstants(
      {
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      },
      { setAttribute: async () => {}, recordErrorPromise: async report => crashes.push(report) },
    ),
  };

  function findModule(name) {
    // No answer leaves each flag at its default.
    if (name === 'NativeReactNativeFeatureFlagsCxx') return new Proxy({}, { get: () => () => {} });
    const isUnlinked = platform === 'ios' && !hasFirebase && name.includes('RNFB');
    return isUnlinked || modules[name] === null
      ? null
      : permissive({ getConstants: () => ({}), ...modules[name] });
  }

  const newNode = () => ({});
  const fabric = {
    createNode: (tag, type, root, props) => (type === 'RCTRawText' && texts.push(props.text), {}),
    cloneNodeWithNewChildren: newNode,
    cloneNodeWithNewProps: newNode,
    cloneNodeWithNewChildrenAndProps: newNode,
    unstable_getCurrentEventPriority: () => null,
  };

  return {
    errors,
    texts,
    crashes,
    stopTimers: () => timers.forEach(clearTimeout),
    globals: {
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      HermesInternal: { hasPromise: () => true },
      __nativeComponentRegistry__hasComponent: () => true,
      nativeModuleProxy: new Proxy({}, { get: (target, name) => findModule(String(name)) }),
      nativeFabricUIManager: permissive(fabric),
      nativeLoggingHook: (text, level) => level >= ERROR_LEVEL && errors.push(text),
      expo: {
        modules: new Proxy({}, { get: () => permissive() }),
        ...Object.fromEntries(
          ['EventEmitter', 'NativeModule', 'SharedObject', 'SharedRef'].map(name => [
            name,
            class {},
          ]),
        ),
      },
      setTimeout: later(setTimeout),
      setInterval: later(setInterval),
      requestAnimationFrame: later(draw => setTimeout(draw, 16)),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
    },
  };
}
