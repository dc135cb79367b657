import { phone } from '../../phone/phone.js';
import { getApps } from './app.js';

let instance;

/** Like the SDK, it keeps a crash while collection is off, and sends it once collection is on. */
function keep(crashlytics, ...errors) {
  crashlytics.unsent.push(
    ...errors.map(error => ({ message: error?.message ?? error, stack: error?.stack })),
  );
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;
  phone.setState(({ crashReports }) => ({
    crashReports: [...crashReports, ...crashlytics.unsent.splice(0)],
  }));
}

export function getCrashlytics() {
  if (getApps().length === 0) throw new Error("No Firebase App '[DEFAULT]' has been created");
  if (instance) return instance;
  instance = { isCrashlyticsCollectionEnabled: false, unsent: [] };
  const { ErrorUtils } = globalThis;
  const next = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    keep(instance, error);
    next(error, isFatal);
  });
  return instance;
}

export function recordError(crashlytics, error) {
  if (crashlytics.isCrashlyticsCollectionEnabled && error instanceof Error)
    keep(crashlytics, error);
}

export async function deleteUnsentReports(crashlytics) {
  crashlytics.unsent = [];
}

export async function setCrashlyticsCollectionEnabled(crashlytics, isOn) {
  crashlytics.isCrashlyticsCollectionEnabled = isOn;
  keep(crashlytics);
  return null;
}
