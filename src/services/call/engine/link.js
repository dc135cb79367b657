import { SECOND } from '@nogoya/rules';
import { cameraStateOf } from './capture';
import { decide, FIRST_POLICY, gradeLink, RUNGS, SHARP, VOICE } from './linkPolicy';
import { FIRST_READING, read } from './linkReading';
import { readSample } from './linkSample';
import { createPeer } from './peer';
import { ceilingOf, planFor, wishesFor } from './plan';
import { createProbe } from './probe';
import { FIRST_WATCH, isSoundLost, watchSound } from './soundWatch';

const POLL_MS = SECOND / 4;
// A silent voice sends a packet every 400 ms, so it takes longer to miss than a picture does.
const SUSPECT = { busyMs: SECOND / 2, quietMs: 2 * SECOND };
const SILENCE_SHOWN_MS = 2 * SECOND;
// The patient's phone is the likelier to have moved, so it gets the first try at a repair.
const FOLLOWER_DELAY_MS = 3 * SECOND;
const REPAIR_AGAIN_MS = 5 * SECOND;
const REPAIR_ROUND_TRIPS = 8;
const FIRST_CONNECTION_MS = 12 * SECOND;
const FROZEN_MS = 3 * SECOND;

/**
 * The connection to one far end, kept in the best state that the network allows. It reads the
 * statistics, applies the policy, and repairs the path when packets stop coming.
 */
export function openLink({ adapts, getChoices, isSoundPaused, signalling, on, ...peerOptions }) {
  const openedAt = performance.now();
  let reading = FIRST_READING;
  let policy = FIRST_POLICY;
  let watch = FIRST_WATCH;
  let upAt = null;
  let repairedAt = null;
  let isClosed = false;
  let timer;

  const settingsWithin = limitKbps => ({
    plan: planFor(policy, limitKbps, getChoices()),
    wishes: wishesFor(policy, ceilingOf(getChoices()), adapts),
  });
  const peer = createPeer({ ...peerOptions, ...settingsWithin(0), send: signalling.send, on });
  const probe = createProbe(signalling.send);

  function videoLimit() {
    const choices = getChoices();
    if (cameraStateOf(choices) !== 'on') return 0;
    const ceiling = choices.showing ? SHARP : ceilingOf(choices);
    return Math.min(RUNGS[ceiling].videoKbps, peer.videoLimit());
  }
  const adjust = () => peer.adjust(settingsWithin(videoLimit()));

  function patienceMs() {
    if (upAt === null) return FIRST_CONNECTION_MS;
    const ownMs = (reading.wasBusy ? SUSPECT.busyMs : SUSPECT.quietMs) + (reading.roundTripMs ?? 0);
    return ownMs + (peerOptions.leads ? 0 : FOLLOWER_DELAY_MS);
  }

  // A path that died has most likely taken the socket with it, and the socket cannot tell.
  function repairIfDue(now) {
    const downMs = now - (upAt ?? openedAt);
    const againMs = REPAIR_AGAIN_MS + REPAIR_ROUND_TRIPS * (reading.roundTripMs ?? SECOND);
    if (repairedAt === null ? downMs < patienceMs() : now - repairedAt < againMs) return;
    if (repairedAt === null && signalling.socketAgeMs() < downMs + 2 * POLL_MS) peer.restart();
    else signalling.reconnect();
    repairedAt = now;
  }

  function take(sample) {
    const before = policy;
    reading = read(reading, sample);
    watch = watchSound(watch, reading, {
      farIceName: peer.farIceName(),
      isPaused: isSoundPaused(),
    });
    // An estimate at its top, or with the camera off, says nothing of where the link's limit is.
    const { session, video } = settingsWithin(videoLimit()).plan;
    const isTested = video.active && reading.estimateKbps < session.mostKbps;
    const estimateKbps = isTested ? reading.estimateKbps : undefined;
    policy = decide(policy, { ...reading, estimateKbps, room: probe.room() });
    adjust();
    if (adapts && policy.probedAt !== before.probedAt) probe.start();
    if (policy.backlogDroppedAt !== before.backlogDroppedAt) peer.dropBacklog();

    if (reading.heardAt === sample.at && peer.state() === 'connected') {
      upAt = sample.at;
      repairedAt = null;
    }
    on.report({
      isUp: upAt !== null && sample.at - upAt < SILENCE_SHOWN_MS + (reading.roundTripMs ?? 0),
      quality: reading.roundTripMs === undefined ? null : gradeLink(policy, reading),
      isVideoHeld: upAt !== null && policy.rung === VOICE,
      hasSound: sample.at - reading.voiceAt < SILENCE_SHOWN_MS,
      hasPicture: sample.at - reading.frameAt < FROZEN_MS,
      bytes: sample.bytesBilled,
    });
  }

  async function poll() {
    const report = await peer.stats().catch(() => null);
    if (isClosed) return;
    const now = performance.now();
    if (report) take(readSample(report, now));
    // The path is alive, so a restart would change nothing. Only a new connection mends this.
    if (isSoundLost(watch, reading, adapts)) return on.broken(0);
    repairIfDue(now);
    timer = setTimeout(poll, POLL_MS);
  }
  timer = setTimeout(poll, POLL_MS);

  return {
    adjust,
    receive: signal => (signal.probe ? probe.receive(signal.probe) : peer.receive(signal)),
    repeat: peer.repeat,
    restart: peer.restart,

    /** The socket is back: finishes the repair that was waiting for it. */
    resume: () => (repairedAt === null ? peer.repeat() : peer.restart()),

    close() {
      isClosed = true;
      clearTimeout(timer);
      peer.close();
    },
  };
}
