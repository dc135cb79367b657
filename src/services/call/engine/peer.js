import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { stateWishes, tuneRemote, videoLimitOf, withoutVoiceSource } from './sdp';

const ignore = () => {};

/**
 * One RTCPeerConnection and its negotiation. Either side may offer. When both do at once, the
 * side that `leads` keeps its offer and the other answers it. Steps run one at a time.
 */
export function createPeer({ rtc, iceServers, stream, leads, plan, wishes, send, on }) {
  const connection = rtc.createConnection({ iceServers, bundlePolicy: 'max-bundle' });
  const steps = pLimit(1);
  let isClosed = false;
  let remote = null;
  let earlyCandidates = [];
  // Kept here because a phone reports its signalling state by an event, which can come late.
  let isOffering = false;
  let owedOffer = null;
  let appliedSession;
  let appliedVideo;
  let statedWishes;

  const [camera] = stream.getVideoTracks();
  connection.addTrack(stream.getAudioTracks()[0], stream);
  const videoSender = camera && connection.addTrack(camera, stream);
  if (!camera && leads) connection.addTransceiver('video', { direction: 'recvonly' });

  function inTurn(step) {
    steps(() => isClosed || step()).catch(() => isClosed || on.broken());
  }

  function sendDescription() {
    if (isClosed) return;
    const { type, sdp } = connection.localDescription;
    // A first offer that refused video would leave the far end's camera with no place in the call.
    statedWishes = { ...wishes, refusesVideo: wishes.refusesVideo && Boolean(remote) };
    send({ description: { type, sdp: stateWishes(sdp, statedWishes) } });
  }

  function setRemote({ type, sdp }) {
    appliedSession = plan.session;
    return connection
      .setRemoteDescription({ type, sdp: tuneRemote(sdp, plan.session) })
      .catch(() => connection.setRemoteDescription({ type, sdp }));
  }

  /** Runs the last offer and answer again on this side alone, to change a setting. */
  async function replay(description) {
    if (description.type === 'answer') await connection.setLocalDescription();
    await setRemote(description);
    if (description.type === 'offer') await connection.setLocalDescription();
  }

  async function setEncoding(encoding, more) {
    const parameters = videoSender.getParameters();
    Object.assign(parameters.encodings[0], encoding);
    await videoSender.setParameters(Object.assign(parameters, more));
  }

  async function applyVideo() {
    const { video } = plan;
    if (!videoSender || shallow(video, appliedVideo)) return;
    appliedVideo = video;
    await setEncoding(video, rtc.senderTuning)
      .catch(() => setEncoding({ active: video.active }))
      .catch(ignore);
  }

  async function offer(options = {}) {
    if (isOffering) {
      owedOffer = options;
    } else {
      isOffering = true;
      await connection.setLocalDescription(await connection.createOffer(options));
      await applyVideo();
    }
    sendDescription();
  }

  /** Brings the connection in line with the plan and the wishes, as far as it can just now. */
  async function settle() {
    if (!remote) return;
    // The session comes first: video that starts on a stale estimate pulls the new one down.
    if (!isOffering && !shallow(plan.session, appliedSession)) await replay(remote);
    await applyVideo();
    if (isOffering) return;
    if (owedOffer || !shallow(wishes, statedWishes)) {
      const options = owedOffer ?? undefined;
      owedOffer = null;
      await offer(options);
    }
  }

  // A candidate can belong to an offer that lost to ours, or to a path that is gone.
  const addCandidate = candidate => connection.addIceCandidate(candidate).catch(ignore);

  async function takeDescription(description) {
    const isOffer = description.type === 'offer';
    if (isOffer ? leads && isOffering : !isOffering) return;
    if (isOffer && isOffering) await connection.setLocalDescription({ type: 'rollback' });

    await setRemote(description);
    remote = description;
    isOffering = false;
    appliedVideo = null;
    if (isOffer) {
      await connection.setLocalDescription();
      sendDescription();
    }
    await Promise.all(earlyCandidates.map(addCandidate));
    earlyCandidates = [];
    await settle();
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate?.candidate) return;
    const { sdpMid, sdpMLineIndex } = candidate;
    inTurn(() => send({ candidate: { candidate: candidate.candidate, sdpMid, sdpMLineIndex } }));
  });
  connection.addEventListener('track', event => isClosed || on.track(event));
  if (leads) inTurn(offer);

  return {
    receive({ description, candidate }) {
      if (description) inTurn(() => takeDescription(description));
      if (!candidate?.candidate) return;
      inTurn(() => (remote ? addCandidate(candidate) : earlyCandidates.push(candidate)));
    },

    /** `plan` is what this side sends, and `wishes` what it asks the far end to send. */
    adjust(next) {
      ({ plan, wishes } = next);
      inTurn(settle);
    },

    restart: () => inTurn(() => (remote || leads) && offer({ iceRestart: true })),

    /** Sends an unanswered offer again, since a socket that dropped may have lost it. */
    repeat: () => inTurn(() => isOffering && sendDescription()),

    /** Replaces the voice's jitter buffer, which takes half a minute to shrink by itself. */
    dropBacklog: () =>
      inTurn(async () => {
        if (isOffering) return;
        await replay({ ...remote, sdp: withoutVoiceSource(remote.sdp) });
        await replay(remote);
      }),

    stats: () => connection.getStats(),
    state: () => connection.connectionState,
    farIceName: () => remote?.sdp.match(/^a=ice-ufrag:(\S+)/m)?.[1],
    videoLimit: () => (remote ? videoLimitOf(remote.sdp) : 0),

    close() {
      isClosed = true;
      connection.close();
    },
  };
}
