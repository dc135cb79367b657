import { SECOND } from '@nogoya/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from '@device/camera';
import { toPath } from '@device/files';
import { discardPicked, preparePhoto } from '@services/files/pick';

// A camera that has just opened has yet to find its focus and its exposure.
const SETTLE_MS = 0.8 * SECOND;
const OPEN_WITHIN_MS = 8 * SECOND;

/** Borrows the camera from the call, which cannot take a photo, and takes one by itself. */
export default function SharpPhoto({ onPhoto, onFailure }) {
  const camera = useRef(null);
  const [back, front] = [useCameraDevice('back'), useCameraDevice('front')];
  const device = back ?? front;
  const [isOpen, setOpen] = useState(false);
  const finish = useEffectEvent(photo => (photo ? onPhoto(photo) : onFailure()));

  useEffect(() => {
    let isWanted = true;
    async function shoot() {
      const photo = await camera.current
        .takePhoto()
        .then(({ path }) => preparePhoto({ path: toPath(path) }))
        .catch(() => null);
      if (isWanted) finish(photo);
      else if (photo) discardPicked([photo]);
    }
    const timer = isOpen
      ? setTimeout(shoot, SETTLE_MS)
      : setTimeout(() => finish(null), OPEN_WITHIN_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [isOpen]);

  return (
    device && (
      <Camera
        ref={camera}
        photo
        isActive
        device={device}
        isMirrored={false}
        onPreviewStarted={() => setOpen(true)}
        onError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
