import { isInFront, watchAppState } from '@device/appState';
import {
  enterCallMode,
  forceSpeaker,
  regainFocus,
  watchFocusLoss,
  watchHeadset,
} from '@device/callAudio';
import { holdService } from '@device/foregroundService';
import { blockScreenCapture, watchAudioInterruptions } from '@device/native';
import { isAndroid } from '@device/notifications';
import { rtc } from '@device/webrtc';
import { i18n } from '@i18n';
import { useCurrentCall } from '@store/call';
import { uploadPace } from '../files/uploadPace';
import { watchTracks } from './checks';
import { isAnswered } from './engine/phases';

export function setSpeaker(isSpeakerOn) {
  const isPhonesOwnChoice = isSpeakerOn !== useCurrentCall.getState().hasHeadset;
  useCurrentCall.setState({ isSpeakerOn });
  forceSpeaker(isPhonesOwnChoice ? null : isSpeakerOn);
}

function noteHeadset(hasHeadset) {
  if (hasHeadset === useCurrentCall.getState().hasHeadset) return;
  useCurrentCall.setState({ hasHeadset });
  setSpeaker(!hasHeadset);
}

/** iOS suspends an app in the background unless sound is running, and it could then not ring. */
function keepSoundRunning(call, stream) {
  let stop = null;
  function follow({ phase }) {
    if (!isAnswered(phase)) return (stop ??= watchTracks(rtc, stream.getAudioTracks()));
    stop?.();
    stop = null;
  }
  const unsubscribe = call.store.subscribe(follow);
  return () => (unsubscribe(), stop?.());
}

/** An Android app that took the sound for good, such as a music player, never hands it back. */
export async function reclaimSound(call) {
  if (call.store.getState().choices.interrupted && (await regainFocus()))
    call.choose({ interrupted: false });
}

/** Sets the phone up for as long as a call holds `stream`. Gives the function that undoes it all. */
export function takeOverPhone(call, stream) {
  const interrupt = interrupted => call.choose({ interrupted });

  function onAppState(state) {
    call.choose({ inBackground: state === 'background' });
    if (state === 'active') reclaimSound(call);
  }

  useCurrentCall.setState({ isSpeakerOn: true, hasHeadset: false });
  const undoings = [
    // Android takes the microphone from an app in the background unless this runs.
    holdService({
      types: stream.getVideoTracks().length > 0 ? ['camera', 'microphone'] : ['microphone'],
      channel: 'call',
      title: i18n.t('call.service.title'),
      body: i18n.t('call.service.body'),
    }),
    watchAppState(onAppState),
    watchHeadset(noteHeadset),
    watchFocusLoss(interrupt),
    watchAudioInterruptions(interrupt),
    enterCallMode(),
    uploadPace.slowTo(call.paceSlice),
    ...(isAndroid ? [] : [keepSoundRunning(call, stream)]),
  ];
  blockScreenCapture(true);
  onAppState(isInFront() ? 'active' : 'background');

  return () => {
    undoings.forEach(undo => undo());
    blockScreenCapture(false);
    interrupt(false);
  };
}
