export const FIRST_CHOICES = {
  muted: false,
  cameraOff: false,
  facing: 'user',
  saveData: false,
  soundOnly: false,
  /** False when the camera is denied or will not open. */
  hasCamera: true,
  inBackground: false,
  /** Another screen of the app is in front, and may need the camera. */
  elsewhere: false,
  /** A phone call has the microphone. */
  interrupted: false,
};

/** What is known only while there is a far end. */
export const NO_LINK = {
  far: { muted: false, interrupted: false, camera: 'on' },
  farAudio: null,
  farStream: null,
  hasPicture: false,
  isVideoHeld: false,
  quality: null,
};

export const FIRST_STATE = {
  ...NO_LINK,
  phase: 'idle',
  /** The latest `event` that the server gave about the other person. */
  presence: null,
  stream: null,
  /** Why the call ended: left, chat, completed, closed, replaced, refused or no_microphone. */
  ending: null,
  error: null,
  bytes: 0,
  talkedMs: 0,
};
