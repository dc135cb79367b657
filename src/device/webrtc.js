import { Platform } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

/** What the call engine needs of the platform. */
export const rtc = {
  createConnection: configuration => new RTCPeerConnection(configuration),
  // Version 124 hands this setting to iOS as text, where a number is expected.
  senderTuning: Platform.select({ android: { degradationPreference: 'maintain-resolution' } }),
  streamOf: track => new MediaStream([track]),
  openMedia: constraints => mediaDevices.getUserMedia(constraints),

  releaseMedia(stream) {
    stream.getTracks().forEach(track => track.stop());
    // Stopping only disables a track. This frees the camera and the microphone.
    stream.release();
  },
};

/** A stream's picture. One that lies over another needs a higher `layer`, 2 at most. */
export const VideoView = ({ stream, isMirrored = false, isWhole, layer = 0, style }) => (
  <RTCView
    streamURL={stream.toURL()}
    mirror={isMirrored}
    objectFit={isWhole ? 'contain' : 'cover'}
    zOrder={layer}
    style={style}
  />
);
