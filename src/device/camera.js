import { useLayoutEffect } from 'react';
import { Camera as VisionCamera } from 'react-native-vision-camera';
import { create } from 'zustand';

export { useCameraDevice } from 'react-native-vision-camera';

/** True while photos are being taken. A call cannot hold the camera at the same time. */
export const useIsCameraInUse = create(() => false);

export function Camera(props) {
  const { isActive } = props;
  useLayoutEffect(() => {
    if (!isActive) return;
    useIsCameraInUse.setState(true, true);
    return () => useIsCameraInUse.setState(false, true);
  }, [isActive]);
  return <VisionCamera {...props} />;
}
