import { useEffect, useImperativeHandle, useRef } from 'react';
import { pathOfUri, saveInCache } from '../phone/fileSystem.js';
import { askPermission, isGranted } from '../phone/phone.js';

const DEVICES = {
  back: { id: '0', position: 'back', hasFlash: true, supportsFocus: true },
  front: { id: '1', position: 'front', hasFlash: false, supportsFocus: false },
};
const FILL = { position: 'absolute', width: '100%', height: '100%' };

const failure = code => Object.assign(new Error(code), { code });

export const useCameraDevice = position => DEVICES[position];

/** Shows the computer's camera, and takes its photos from the picture. */
export function Camera({ ref, device, isActive, photo, resizeMode, onInitialized, onError }) {
  const video = useRef(null);

  useEffect(() => {
    if (!isActive || !video.current?.play) return undefined;
    if (!isGranted('camera')) return void onError?.(failure('permission/camera-permission-denied'));
    const element = video.current;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { width: 1920, height: 1080 } })
      .then(stream => (element.srcObject = stream))
      .catch(() => void onError?.(failure('device/no-device')));
    return () => opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [isActive, onError]);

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
      onPlaying={onInitialized}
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
