import { DeviceEventEmitter } from 'react-native';
import { phone, watchSwitch } from '../phone/phone.js';

// It obeys the switches `headset` and `onPhoneCall`, and shows where sound goes in `audioRoute`.
let stops = [];
let forced = null;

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

const tellFocus = isLost =>
  DeviceEventEmitter.emit('onAudioFocusChange', {
    eventText: isLost ? 'AUDIOFOCUS_LOSS_TRANSIENT' : 'AUDIOFOCUS_GAIN',
    eventCode: isLost ? -2 : 1,
  });

export default {
  start() {
    forced = null;
    stops = [watchSwitch('headset', route), watchSwitch('onPhoneCall', tellFocus)];
    route();
  },
  stop() {
    stops.forEach(stop => stop());
    phone.setState({ audioRoute: null });
  },
  setForceSpeakerphoneOn(flag) {
    forced = { true: 'SPEAKER_PHONE', false: 'EARPIECE' }[flag];
    route();
  },
  requestAudioFocus: async () =>
    phone.getState().onPhoneCall ? 'AUDIOFOCUS_REQUEST_FAILED' : 'AUDIOFOCUS_REQUEST_GRANTED',
  abandonAudioFocus: async () => 'AUDIOFOCUS_REQUEST_GRANTED',
};
