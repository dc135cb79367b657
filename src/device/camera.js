import { SECOND } from '@nogoya/rules';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useCameraFormat, Camera as VisionCamera } from 'react-native-vision-camera';
import { create } from 'zustand';

export { useCameraDevice } from 'react-native-vision-camera';

// A photo is decoded whole before it is resized, and a sensor's 48 megapixels would take 190 MB.
// On iOS the video's size sets the viewfinder's, which must frame what the photo will.
const FORMAT = [
  { photoAspectRatio: 4 / 3 },
  { photoResolution: { width: 2560, height: 1920 } },
  { videoResolution: { width: 1280, height: 960 } },
];
// After each of these Android opens the camera again by itself.
const RECOVERABLE_CODES = [
  'session/recoverable-error',
  'device/camera-already-in-use',
  'system/max-cameras-in-use',
];
// iOS restarts a running camera after this one, and never says that it has.
const RESTARTED_CODE = 'unknown/unknown';
const RECOVERY_MS = 4 * SECOND;

/** True while photos are being taken. A call cannot hold the camera at the same time. */
export const useIsCameraInUse = create(() => false);

/** `onError` hears only of the errors that the camera does not recover from. */
export function Camera({ onError, ...props }) {
  const { isActive, device } = props;
  const format = useCameraFormat(device, FORMAT);
  const recovery = useRef(null);
  const hasStarted = useRef(false);

  useLayoutEffect(() => {
    if (!isActive) return;
    useIsCameraInUse.setState(true, true);
    return () => useIsCameraInUse.setState(false, true);
  }, [isActive]);

  function endRecovery() {
    clearTimeout(recovery.current);
    recovery.current = null;
  }
  useEffect(() => endRecovery, [isActive]);

  function start() {
    hasStarted.current = true;
    endRecovery();
  }

  function fail(error) {
    if (RECOVERABLE_CODES.includes(error.code))
      recovery.current ??= setTimeout(onError, RECOVERY_MS, error);
    else if (error.code !== RESTARTED_CODE || !hasStarted.current) onError(error);
  }

  return <VisionCamera {...props} format={format} onStarted={start} onError={fail} />;
}
