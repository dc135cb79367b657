import { NativeEventEmitter, NativeModules, Platform } from 'react-native';

/** Stops screenshots and screen recording. iOS has no such switch. */
export function blockScreenCapture(isBlocked) {
  if (Platform.OS === 'android') NativeModules.NogoyaDevice.blockScreenCapture(isBlocked);
}

/** Tells when a phone call takes the audio on iOS, and when it gives it back. Gives the stop. */
export function watchAudioInterruptions(listener) {
  if (Platform.OS !== 'ios') return () => {};
  const subscription = new NativeEventEmitter(NativeModules.NogoyaDevice).addListener(
    'audioInterruption',
    listener,
  );
  return () => subscription.remove();
}
