import { SECOND } from '@nogoya/rules';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { restoreCallMode } from './callAudio';
import { showNotification, withdrawNotification } from './notifications';

const BEAT_MS = 3 * SECOND;

function ringAndroid(forMs) {
  // The library plays a pattern once, and keeps the time limit even while our timers are paused.
  const beats = Array(Math.ceil(forMs / BEAT_MS)).fill([SECOND, BEAT_MS - SECOND]);
  InCallManager.startRingtone('_DEFAULT_', [0, ...beats.flat()], null, Math.ceil(forMs / SECOND));
  InCallManager.pokeScreen();
  return () => {
    InCallManager.stopRingtone();
    restoreCallMode();
  };
}

// The library's ringtone takes over the audio session, which is then silent behind a dark screen.
function ringIos(forMs, words) {
  function beat() {
    Vibration.vibrate();
    showNotification({ id: 'ring', channel: 'messages', ...words }).catch(() => {});
  }
  const timer = setInterval(beat, BEAT_MS);
  beat();
  return () => {
    clearInterval(timer);
    withdrawNotification('ring');
  };
}

/** Rings and vibrates as the phone's silent mode allows. Gives the function that stops. */
export const startRinger = Platform.OS === 'android' ? ringAndroid : ringIos;
