import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import { watchAppState } from './appState';

const iosDevice = Platform.OS === 'ios' ? NativeModules.NogoyaDevice : null;

/** Stops screenshots and screen recording. iOS has no such switch. */
export function blockScreenCapture(isBlocked) {
  if (Platform.OS === 'android') NativeModules.NogoyaDevice.blockScreenCapture(isBlocked);
}

/** Whether Android's encrypted storage has silently written this entry unencrypted. */
export const isSecretInClear = async name =>
  Platform.OS === 'android' && NativeModules.NogoyaDevice.isSecretInClear(name);

/** Closes a file's preview, a picker or a share sheet, which iOS draws above every screen of ours. */
export const closeSystemSheets = () => iosDevice?.closeSystemSheets();

/** Asks iOS for about half a minute more once the app is left. Gives the function that lets go. */
export function holdIosTime() {
  iosDevice.beginBackgroundTask();
  // A task that has run out is not renewed by a return to the app.
  const stop = watchAppState(state => state === 'active' && iosDevice.beginBackgroundTask());
  return () => {
    stop();
    iosDevice.endBackgroundTask();
  };
}

function listenOnIos(event, listener) {
  if (!iosDevice) return () => {};
  const subscription = new NativeEventEmitter(iosDevice).addListener(event, listener);
  return () => subscription.remove();
}

/** Tells when a phone call takes the audio on iOS, and when it gives it back. Gives the stop. */
export const watchAudioInterruptions = listener => listenOnIos('audioInterruption', listener);

/** InCallManager tells only of a wire, and only of one that is plugged in during the call. */
export function watchIosHeadset(listener) {
  const stop = listenOnIos('headset', listener);
  iosDevice.tellHeadset();
  return stop;
}
