import { SECOND } from '@nogoya/rules';
import { useEffect, useState } from 'react';
import { socket } from '@api/socket';
import { rtc } from '@device/webrtc';
import { watchRoundTrips, watchTracks } from '@services/call/checks';
import { useOnline } from '@store/connection';

const SPEECH_LEVEL = 0.02;
// A browser hands over a black frame or two from a camera that gives none.
const MOVING_FRAMES = 5;
const CAMERA_PATIENCE_MS = 5 * SECOND;

const SIGNS = {
  audio: ({ level }) => level > SPEECH_LEVEL,
  video: ({ frames }) => frames >= MOVING_FRAMES,
};

/** Whether `track` has been seen to work. It is watched until it has. */
function useWorks(track) {
  const [proven, setProven] = useState(null);
  useEffect(() => {
    if (!track || track === proven) return;
    return watchTracks(rtc, [track], figures => SIGNS[track.kind](figures) && setProven(track));
  }, [track, proven]);
  return track === proven;
}

function useCamera(track) {
  const [overdue, setOverdue] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(track), CAMERA_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [track]);
  if (useWorks(track)) return 'ready';
  return track && track === overdue ? 'dark' : 'opening';
}

function useNetwork() {
  const [grade, setGrade] = useState('checking');
  useEffect(() => watchRoundTrips(socket, setGrade), []);
  return useOnline() ? grade : 'offline';
}

/** The state of the `{ microphone, camera, network }`, each as measured. */
export function useChecks(stream, { isMuted, isFilming }) {
  const isHeard = useWorks(stream?.getAudioTracks()[0]);
  const camera = useCamera(isFilming ? stream?.getVideoTracks()[0] : undefined);
  return {
    microphone: isMuted ? 'off' : isHeard ? 'heard' : 'speak',
    camera: isFilming ? camera : 'off',
    network: useNetwork(),
  };
}
