import { useCallback } from 'react';
import { View } from 'react-native';
import { browserRtc } from '../browserRtc.js';
import { connectOverRadio } from '../phone/callRadio.js';
import { askPermission } from '../phone/phone.js';

const browser = browserRtc(['#22304d', '#4b5f85']);
const streams = new Map();

function withNativeMethods(stream) {
  if (stream.toURL) return stream;
  const tag = crypto.randomUUID();
  streams.set(tag, stream);
  return Object.assign(stream, { toURL: () => tag, release: () => streams.delete(tag) });
}

export function MediaStream(tracks) {
  return withNativeMethods(new globalThis.MediaStream(tracks));
}

export function RTCPeerConnection(configuration) {
  const connection = connectOverRadio(configuration);
  connection.addEventListener('track', event => event.streams.forEach(withNativeMethods));
  return connection;
}

export const mediaDevices = {
  async getUserMedia(wanted) {
    const audio = wanted.audio && askPermission('microphone');
    const video = wanted.video && askPermission('camera') && wanted.video;
    if (!audio && !video) throw { name: 'SecurityError', message: 'Permission denied.' };
    return withNativeMethods(await browser.openMedia({ audio, video }));
  },
};

export function RTCView({ streamURL, mirror, objectFit, style }) {
  const show = useCallback(
    video => void (video && (video.srcObject = streams.get(streamURL) ?? null)),
    [streamURL],
  );
  const look = { position: 'absolute', width: '100%', height: '100%', objectFit };
  return (
    <View style={style}>
      <video ref={show} autoPlay muted style={{ ...look, scale: mirror ? '-1 1' : 'none' }} />
    </View>
  );
}
