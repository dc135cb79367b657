import { NativeEventEmitter, NativeModules, Platform } from 'react-native';

const iosDevice = Platform.OS === 'ios' ? NativeModules.NogoyaDevice : null;

/** Stops screenshots and screen recording. iOS has no such switch. */
export function blockScreenCapture(isBlocked) {
  if (Platform.OS === 'android') NativeModules.NogoyaDevice.blockScreenCapture(isBlocked);
}

/** Closes the PDF reader, a picker or a share sheet, which iOS draws above every screen of ours. */
export const closeSystemSheets = () => iosDevice?.closeSystemSheets();

/** Tells when a phone call takes the audio on iOS, and when it gives it back. Gives the stop. */
export function watchAudioInterruptions(listener) {
  if (!iosDevice) return () => {};
  const subscription = new NativeEventEmitter(iosDevice).addListener('audioInterruption', listener);
  return () => subscription.remove();
}
