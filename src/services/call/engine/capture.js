import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

// A phone's camera defaults to 720p at 30 frames, and forgets the size each time that it turns.
const FACE = { width: 640, height: 360, frameRate: 15 };
const DETAIL = { width: 1280, height: 720, frameRate: 15 };

const pictureFor = ({ showing, facing }) =>
  showing ? { ...DETAIL, facingMode: 'environment' } : { ...FACE, facingMode: facing };

/** Each reason for the camera being off is its own flag, so that ending one undoes no other. */
export function cameraStateOf({ hasCamera, showing, cameraOff, soundOnly, ...holds }) {
  if (!hasCamera || (!showing && (cameraOff || soundOnly))) return 'off';
  const { inBackground, behindLock, cameraLent, interrupted } = holds;
  return inBackground || behindLock || cameraLent || interrupted ? 'away' : 'on';
}

/** Opens the microphone, and the camera if it is wanted and works: a call can do without it. */
export function openCapture(rtc, choices) {
  const open = video => rtc.openMedia({ audio: true, video });
  return choices.hasCamera ? open(pictureFor(choices)).catch(() => open(false)) : open(false);
}

/** Keeps a stream, opened with `firstChoices`, in line with later ones. */
export function steerCapture(stream, firstChoices) {
  const [microphone] = stream.getAudioTracks();
  const [camera] = stream.getVideoTracks();
  const turns = pLimit(1);
  let applied = pictureFor(firstChoices);

  // Android cannot turn a camera that is stopped, so that waits until it runs again.
  const aim = picture =>
    turns(async () => {
      if (!camera?.enabled || shallow(picture, applied)) return;
      await camera.applyConstraints(picture);
      applied = picture;
    });

  return {
    /** Rejects on a phone that has no such camera. */
    turn: choices => aim(pictureFor(choices)),

    apply(choices, { isOnStandby }) {
      microphone.enabled = !isOnStandby && !choices.muted && !choices.interrupted;
      if (!camera) return;
      camera.enabled = !isOnStandby && cameraStateOf(choices) === 'on';
      const picture = pictureFor(choices);
      aim(picture)
        .catch(() => aim({ ...picture, facingMode: applied.facingMode }))
        .catch(() => {});
    },
  };
}
