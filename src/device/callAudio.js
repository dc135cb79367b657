import {
  DeviceEventEmitter,
  NativeEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import InCallManager from 'react-native-incall-manager';

const ANDROID_12 = 31;
const FOCUS_LOSSES = ['AUDIOFOCUS_LOSS', 'AUDIOFOCUS_LOSS_TRANSIENT'];

function listen(event, listener) {
  // On iOS a module sends its events only once it has been told of a listener.
  const events =
    Platform.OS === 'ios'
      ? new NativeEventEmitter(NativeModules.InCallManager)
      : DeviceEventEmitter;
  const subscription = events.addListener(event, listener);
  return () => subscription.remove();
}

/** From Android 12, a Bluetooth headset is ignored unless this was allowed before the call began. */
export async function askForBluetooth() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

/** Keeps the screen awake and plays through a headset, or else the loudspeaker. Gives its undoing. */
export function enterCallMode() {
  InCallManager.start({ media: 'video' });
  return () => {
    InCallManager.abandonAudioFocus();
    InCallManager.stop();
  };
}

/** True for the loudspeaker, false for the earpiece, null for the phone's own choice. */
export const forceSpeaker = isOn => InCallManager.setForceSpeakerphoneOn(isOn);

/** Tells whether a headset is connected. Gives the function that stops. */
export const watchHeadset = listener =>
  Platform.OS === 'ios'
    ? listen('WiredHeadset', ({ isPlugged }) => listener(isPlugged))
    : listen('onAudioDeviceChanged', ({ availableAudioDeviceList }) =>
        listener(/WIRED_HEADSET|BLUETOOTH/.test(availableAudioDeviceList)),
      );

/** Android: tells whether a phone call or another app has taken the sound. */
export const watchFocusLoss = listener =>
  Platform.OS === 'android'
    ? listen('onAudioFocusChange', ({ eventText }) => listener(FOCUS_LOSSES.includes(eventText)))
    : () => {};

/** Android: asks for the sound back, which is refused during a phone call. */
export const regainFocus = async () =>
  (await InCallManager.requestAudioFocus()) === 'AUDIOFOCUS_REQUEST_GRANTED';
