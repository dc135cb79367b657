import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { pathOfUri, saveInCache } from '../phone/fileSystem.js';
import { askPermission, isGranted, watchSwitch } from '../phone/phone.js';

const formats = [8000, 4000, 2560, 1280].map(side => ({
  photoWidth: side,
  photoHeight: 0.75 * side,
}));
const DEVICES = {
  back: { id: '0', position: 'back', hasFlash: true, supportsFocus: true, formats },
  front: { id: '1', position: 'front', hasFlash: false, supportsFocus: false, formats },
};
const FILL = { position: 'absolute', width: '100%', height: '100%' };

const failure = code => Object.assign(new Error(code), { code });

export const useCameraDevice = position => DEVICES[position];

export function useCameraFormat(device, filters) {
  const { width, height } = Object.assign({}, ...filters).photoResolution;
  const gapOf = format => Math.abs(format.photoWidth * format.photoHeight - width * height);
  return device?.formats.reduce((best, format) => (gapOf(format) < gapOf(best) ? format : best));
}

/** A test holds a picture up to the lens by giving its address in `window.beforeLens`. */
async function openLens() {
  if (!window.beforeLens)
    return navigator.mediaDevices.getUserMedia({ video: { width: 1920, height: 1080 } });
  const picture = await createImageBitmap(await (await fetch(window.beforeLens)).blob());
  const { width, height } = picture;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(picture, 0, 0);
  return canvas.captureStream();
}

/** Shows the computer's camera, and takes its photos from the picture. */
export function Camera({
  ref,
  device,
  isActive,
  photo,
  resizeMode,
  onInitialized,
  onPreviewStarted,
  onStarted,
  onError,
}) {
  const video = useRef(null);
  const fail = useEffectEvent(code => void onError(failure(code)));

  useEffect(() => {
    if (!isActive || !video.current?.play) return undefined;
    if (!isGranted('camera')) return fail('permission/camera-permission-denied');
    const element = video.current;
    const opening = openLens()
      .then(stream => (element.srcObject = stream))
      .catch(() => fail('device/no-device'));
    return () => opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [isActive]);

  // As on Android, an error that the camera recovers from is reported like any other.
  useEffect(
    () =>
      watchSwitch('cameraError', code => {
        onError(failure(code));
        if (code === 'session/recoverable-error') onStarted();
      }),
    [onError, onStarted],
  );

  useImperativeHandle(ref, () => ({
    async focus() {
      if (!device.supportsFocus) throw failure('device/focus-not-supported');
    },
    async takePhoto({ flash = 'off' } = {}) {
      const { videoWidth: width, videoHeight: height } = video.current;
      if (!photo) throw failure('capture/photo-not-enabled');
      if (!width) throw failure('session/camera-not-ready');
      if (flash !== 'off' && !device.hasFlash) throw failure('device/flash-unavailable');
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d').drawImage(video.current, 0, 0);
      const picture = await canvas.convertToBlob({ type: 'image/jpeg' });
      const path = pathOfUri(await saveInCache('capture.jpg', await picture.arrayBuffer()));
      return { path, width, height, orientation: 'portrait', isMirrored: false, isRawPhoto: false };
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      onLoadedData={onInitialized}
      onPlaying={onPreviewStarted}
      style={{ ...FILL, objectFit: resizeMode ?? 'cover' }}
    />
  );
}

// As on Android, a permission that was never asked for reads as denied.
const statusOf = isAllowed => (isAllowed ? 'granted' : 'denied');

Object.assign(Camera, {
  getCameraPermissionStatus: () => statusOf(isGranted('camera')),
  getMicrophonePermissionStatus: () => statusOf(isGranted('microphone')),
  requestCameraPermission: async () => statusOf(askPermission('camera')),
  requestMicrophonePermission: async () => statusOf(askPermission('microphone')),
});
