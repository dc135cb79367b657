import { SECOND } from '@nogoya/rules';
import { gradeRoundTrip } from './engine/linkPolicy';

const LEVEL_EVERY_MS = SECOND / 5;
const PING_EVERY_MS = 4 * SECOND;
const PINGS_KEPT = 3;

const ignore = () => {};

/**
 * Tells `{ level }`, the microphone's from 0 to 1, and `{ frames }`, the camera's count. A phone
 * measures only tracks that are being sent, so they are sent to a second connection on the same
 * phone. Gives the function that stops.
 */
export function watchTracks(rtc, tracks, onFigures = ignore) {
  const ends = [rtc.createConnection({}), rtc.createConnection({})];
  const [near, far] = ends;

  async function describe(from, to) {
    await from.setLocalDescription();
    await to.setRemoteDescription(from.localDescription);
  }

  async function connect() {
    tracks.forEach(track => near.addTrack(track));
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
    report.forEach(
      ({ type, audioLevel, frames }) =>
        type === 'media-source' && onFigures({ level: audioLevel, frames }),
    );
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
