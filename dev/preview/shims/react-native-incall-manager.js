import { DeviceEventEmitter } from 'react-native';
import { phone, watchSwitch } from '../phone/phone.js';

// It obeys the switches `headset`, `onPhoneCall`, `playsMusic` and `silent`, and shows what it does
// in `audioRoute`, `screenKeptOn` and `ringing`. It plays a phone with no proximity sensor.
let stops = null;
let forced = null;
let ringTimer;

// Android's main thread, which takes what it is given in order.
const post = work => Promise.resolve().then(work);
const keepScreenOn = screenKeptOn => void post(() => phone.setState({ screenKeptOn }));

function route() {
  const { headset } = phone.getState();
  const audioRoute = forced ?? (headset ? 'WIRED_HEADSET' : 'SPEAKER_PHONE');
  const available = ['SPEAKER_PHONE', 'EARPIECE', ...(headset ? ['WIRED_HEADSET'] : [])];
  phone.setState({ audioRoute });
  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: JSON.stringify(available),
    selectedAudioDevice: audioRoute,
  });
}

const FOCUS_CODES = { GAIN: 1, LOSS: -1, LOSS_TRANSIENT: -2 };

const tellFocus = change =>
  DeviceEventEmitter.emit('onAudioFocusChange', {
    eventText: `AUDIOFOCUS_${change}`,
    eventCode: FOCUS_CODES[change],
  });

function stopRinging() {
  clearTimeout(ringTimer);
  phone.setState({ ringing: false });
}

function start() {
  if (stops) return;
  stopRinging();
  forced = null;
  stops = [
    watchSwitch('headset', route),
    watchSwitch('onPhoneCall', isOn => tellFocus(isOn ? 'LOSS_TRANSIENT' : 'GAIN')),
    watchSwitch('playsMusic', isOn => isOn && tellFocus('LOSS')),
  ];
  keepScreenOn(true);
  route();
}

function stop() {
  if (!stops) return;
  stops.forEach(undo => undo());
  stops = null;
  phone.setState({ audioRoute: null });
  // The library clears the flag, then sets it again as it turns the screen on.
  keepScreenOn(true);
}

function ring(seconds) {
  if (phone.getState().silent) return stopRinging();
  stop();
  phone.setState({ ringing: true });
  if (seconds > 0) ringTimer = setTimeout(stopRinging, seconds * 1000);
}

function force(flag) {
  forced = { true: 'SPEAKER_PHONE', false: 'EARPIECE' }[flag];
  if (stops) route();
}

export default {
  start: () => void post(start),
  stop: () => void post(stop),
  startRingtone: (tone, pattern, category, seconds) => void post(() => ring(seconds)),
  stopRingtone: () => void post(stopRinging),
  pokeScreen() {},
  setKeepScreenOn: keepScreenOn,
  setForceSpeakerphoneOn: flag => void post(() => force(flag)),
  requestAudioFocus: async () =>
    phone.getState().onPhoneCall ? 'AUDIOFOCUS_REQUEST_FAILED' : 'AUDIOFOCUS_REQUEST_GRANTED',
  abandonAudioFocus: () => post(() => 'AUDIOFOCUS_REQUEST_GRANTED'),
};
