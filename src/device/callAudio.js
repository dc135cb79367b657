import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { watchIosHeadset } from './native';

const ANDROID_12 = 31;
const FOCUS_LOSSES = ['AUDIOFOCUS_LOSS', 'AUDIOFOCUS_LOSS_TRANSIENT'];

let isInCallMode = false;
let forcedSpeaker = null;

function listen(event, listener) {
  const subscription = DeviceEventEmitter.addListener(event, listener);
  return () => subscription.remove();
}

/** From Android 12, a Bluetooth headset is ignored unless this was allowed before the call began. */
export async function askForBluetooth() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

async function leaveCallMode() {
  isInCallMode = false;
  InCallManager.stop();
  // With no proximity sensor, `stop` ends by keeping the screen on. This answer comes after that.
  await InCallManager.abandonAudioFocus();
  if (!isInCallMode) InCallManager.setKeepScreenOn(false);
}

/** Keeps the screen awake and plays through a headset, or else the loudspeaker. Gives its undoing. */
export function enterCallMode() {
  isInCallMode = true;
  forcedSpeaker = null;
  InCallManager.start({ media: 'video' });
  return leaveCallMode;
}

/** True for the loudspeaker, false for the earpiece, null for the phone's own choice. */
export function forceSpeaker(isOn) {
  forcedSpeaker = isOn;
  InCallManager.setForceSpeakerphoneOn(isOn);
}

/** Android: a ringtone ends the call mode, and starting it again forgets the chosen speaker. */
export function restoreCallMode() {
  if (!isInCallMode) return;
  InCallManager.start({ media: 'video' });
  forceSpeaker(forcedSpeaker);
}

/** Tells whether a headset is connected. Gives the function that stops. */
export const watchHeadset = listener =>
  Platform.OS === 'ios'
    ? watchIosHeadset(listener)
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
