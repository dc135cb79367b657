import { Camera } from 'react-native-vision-camera';

const PERMISSIONS = {
  camera: {
    status: () => Camera.getCameraPermissionStatus(),
    request: () => Camera.requestCameraPermission(),
  },
  microphone: {
    status: () => Camera.getMicrophonePermissionStatus(),
    request: () => Camera.requestMicrophonePermission(),
  },
};

/** `kind` is 'camera' or 'microphone'. */
export const hasPermission = kind => PERMISSIONS[kind].status() === 'granted';

/** Android reports "denied" before the first request, so always ask before offering Settings. */
export const requestPermission = async kind =>
  hasPermission(kind) || (await PERMISSIONS[kind].request()) === 'granted';
