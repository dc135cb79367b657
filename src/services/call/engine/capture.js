// A phone's camera defaults to 720p at 30 frames, and forgets the size each time that it turns.
const PICTURE = { width: 640, height: 360, frameRate: 15 };

export const pictureFrom = facingMode => ({ ...PICTURE, facingMode });

/** Each reason for the camera being off is its own flag, so that ending one undoes no other. */
export function cameraStateOf({ hasCamera, cameraOff, soundOnly, ...holds }) {
  if (!hasCamera || cameraOff || soundOnly) return 'off';
  return holds.inBackground || holds.elsewhere || holds.interrupted ? 'away' : 'on';
}

export function applyChoices(stream, choices) {
  for (const track of stream.getTracks()) {
    track.enabled =
      track.kind === 'video'
        ? cameraStateOf(choices) === 'on'
        : !choices.muted && !choices.interrupted;
  }
}

/** Opens the microphone, and the camera if it is wanted and works: a call can do without it. */
export function openCapture(rtc, { hasCamera, facing }) {
  const open = video => rtc.openMedia({ audio: true, video });
  return hasCamera ? open(pictureFrom(facing)).catch(() => open(false)) : open(false);
}
