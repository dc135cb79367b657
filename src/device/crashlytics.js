import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

// Without its config file, iOS does not link Firebase, whose JavaScript then throws as it loads.
// Metro loads an import at its first use, so the registry must be asked first.
const hasFirebase = () =>
  Boolean(TurboModuleRegistry.get('NativeRNFBTurboApp')) && getApps().length > 0;

/** Passes each uncaught error through `rewrite` before Crashlytics or the native crash sees it. */
export function rewriteUncaughtErrors(rewrite) {
  if (!hasFirebase()) return;
  // The first call installs the library's handler, and ours must come in front of it.
  getCrashlytics();
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(rewrite(error), isFatal));
}

export async function setCollecting(isOn) {
  if (!hasFirebase() || getCrashlytics().isCrashlyticsCollectionEnabled === isOn) return;
  // The SDK keeps crashes while it is off, and would send them once it is on.
  if (isOn) await deleteUnsentReports(getCrashlytics());
  await setCrashlyticsCollectionEnabled(getCrashlytics(), isOn);
}

export function recordIfCollecting(error) {
  if (hasFirebase() && getCrashlytics().isCrashlyticsCollectionEnabled)
    recordError(getCrashlytics(), error);
}
