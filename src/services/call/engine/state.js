import { cameraStateOf } from './capture';

export const FIRST_CHOICES = {
  muted: false,
  cameraOff: false,
  facing: 'user',
  saveData: false,
  soundOnly: false,
  /** The back camera is sent, with detail put before motion. */
  showing: false,
  /** False when the camera is denied or will not open. */
  hasCamera: true,
  inBackground: false,
  /** Another screen of the app is in front. */
  elsewhere: false,
  behindLock: false,
  /** A photo is being taken, and the two cannot share the camera. */
  cameraLent: false,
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
  /** The latest news of the other person: see `presenceAfter`. */
  presence: null,
  stream: null,
  /** Why the call ended: left, chat, completed, closed, replaced, refused or no_microphone. */
  ending: null,
  error: null,
  bytes: 0,
  talkedMs: 0,
};

export const isUnattended = ({ elsewhere, inBackground, interrupted }) =>
  elsewhere || inBackground || interrupted;

const DEPARTURES = ['left', 'chat', 'dropped'];

/** The server's latest `event`, except that 'absent' does not erase why someone went. */
export function presenceAfter(before, event) {
  if (event !== 'absent' || !before || before === 'absent') return event;
  return DEPARTURES.includes(before) ? before : 'dropped';
}

/** The worse of the link's two directions. */
export const qualityOf = ({ quality, far }) => (far.camera === 'weak_link' ? 'weak' : quality);

/** What the far end is told of this one. */
export function stateToTell({ choices, isVideoHeld }) {
  const camera = cameraStateOf(choices);
  return {
    muted: choices.muted || choices.interrupted,
    interrupted: choices.interrupted,
    camera: camera === 'on' && isVideoHeld ? 'weak_link' : camera,
    showing: choices.showing,
  };
}
