import { SECOND } from '@nogoya/rules';
import { gradeRoundTrip } from './engine/linkPolicy';

const LEVEL_EVERY_MS = SECOND / 5;
const PING_EVERY_MS = 4 * SECOND;
const PINGS_KEPT = 3;

const ignore = () => {};

/**
 * Tells the microphone's level, from 0 to 1. A phone measures it only on a track that is being
 * sent, so it is sent to a second connection on the same phone. Gives the function that stops.
 */
export function watchMicrophone(rtc, stream, onLevel) {
  const ends = [rtc.createConnection({}), rtc.createConnection({})];
  const [near, far] = ends;

  async function describe(from, to) {
    await from.setLocalDescription();
    await to.setRemoteDescription(from.localDescription);
  }

  async function connect() {
    near.addTrack(stream.getAudioTracks()[0]);
    await describe(near, far);
    await describe(far, near);
  }

  far.addEventListener('track', ({ track }) => (track.enabled = false));
  const described = connect();
  described.catch(ignore);
  ends.forEach((end, index) =>
    end.addEventListener('icecandidate', ({ candidate }) =>
      described.then(() => ends[1 - index].addIceCandidate(candidate)).catch(ignore),
    ),
  );

  const tell = report =>
    report.forEach(entry => entry.type === 'media-source' && onLevel(entry.audioLevel ?? 0));
  const timer = setInterval(() => near.getStats().then(tell, ignore), LEVEL_EVERY_MS);

  return () => {
    clearInterval(timer);
    ends.forEach(end => end.close());
  };
}

/** Tells 'good', 'fair' or 'weak' from the socket's round trips. Gives the function that stops. */
export function watchRoundTrips(socket, onGrade) {
  let roundTrips = [];
  let sentAt = null;

  function note() {
    roundTrips = [...roundTrips, performance.now() - sentAt].slice(-PINGS_KEPT);
    // The first packet after a rest also has to wake the radio, so the best one counts.
    onGrade(gradeRoundTrip(Math.min(...roundTrips)));
    sentAt = null;
  }

  function ping() {
    if (sentAt !== null) note();
    if (socket.send({ type: 'ping' })) sentAt = performance.now();
  }

  const timer = setInterval(ping, PING_EVERY_MS);
  const stop = socket.on('pong', () => sentAt !== null && note());
  ping();

  return () => {
    clearInterval(timer);
    stop();
  };
}
