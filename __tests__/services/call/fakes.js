export const SDP = [
  'v=0',
  'a=ice-ufrag:latest',
  'm=audio 9 UDP/TLS/RTP/SAVPF 111 63 0',
  'c=IN IP4 0.0.0.0',
  'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
  'a=sendrecv',
  'a=rtpmap:111 opus/48000/2',
  'a=fmtp:111 minptime=10;useinbandfec=0',
  'a=rtpmap:63 red/48000/2',
  'a=fmtp:63 111/111',
  'a=rtpmap:0 PCMU/8000',
  'a=ssrc:1 cname:voice',
  'm=video 9 UDP/TLS/RTP/SAVPF 98 99 96 97',
  'c=IN IP4 0.0.0.0',
  'a=extmap:13 urn:3gpp:video-orientation',
  'a=sendrecv',
  'a=rtpmap:98 VP9/90000',
  'a=rtcp-fb:98 nack',
  'a=rtpmap:99 rtx/90000',
  'a=fmtp:99 apt=98',
  'a=rtpmap:96 VP8/90000',
  'a=rtcp-fb:96 nack',
  'a=rtpmap:97 rtx/90000',
  'a=fmtp:97 apt=96',
  '',
].join('\r\n');

/** Keeps WebRTC's rules about which step is allowed in which state, and throws as it does. */
class FakeConnection {
  signalingState = 'stable';
  connectionState = 'new';
  candidates = [];
  restarts = 0;
  isReceiving = true;
  bytesReceived = 0;
  signs = ['voice', 'reports'];
  counts = {};
  farIceName = 'latest';

  constructor(phone) {
    this.phone = phone;
  }

  addEventListener() {}
  addTransceiver() {}

  addTrack() {
    return {
      getParameters: () => ({ encodings: [{}] }),
      setParameters: async ({ encodings: [encoding] }) => {
        if (this.phone.rejectsTuning && 'maxBitrate' in encoding) throw new Error('Unsupported');
        this.encoding = encoding;
      },
    };
  }

  step(from, to) {
    if (this.signalingState !== from)
      throw new Error(`Called in wrong state: ${this.signalingState}`);
    this.signalingState = to;
    if (to === 'stable') this.connectionState = 'connected';
  }

  async createOffer({ iceRestart }) {
    if (iceRestart) this.restarts++;
    return { type: 'offer', sdp: SDP };
  }

  async setLocalDescription({ type = this.signalingState === 'stable' ? 'offer' : 'answer' } = {}) {
    if (type === 'offer') this.step('stable', 'have-local-offer');
    else this.step(type === 'answer' ? 'have-remote-offer' : 'have-local-offer', 'stable');
    this.localDescription = { type, sdp: SDP };
  }

  async setRemoteDescription(description) {
    if (this.phone.rejectsTuning && description.sdp !== SDP) throw new Error('Failed to parse');
    if (description.type === 'offer') this.step('stable', 'have-remote-offer');
    else this.step('have-local-offer', 'stable');
    this.remoteDescription = description;
  }

  async addIceCandidate({ candidate }) {
    if (!this.remoteDescription) throw new Error('The remote description was null');
    this.candidates.push(candidate);
  }

  async getStats() {
    if (this.isReceiving && this.connectionState === 'connected') this.bytesReceived += 1000;
    for (const sign of this.signs) this.counts[sign] = this.bytesReceived / 100;
    const { voice, reports } = this.counts;
    return new Map(
      Object.entries({
        transport: {
          type: 'transport',
          bytesReceived: this.bytesReceived,
          selectedCandidatePairId: 'pair',
        },
        pair: { remoteCandidateId: 'far' },
        far: { usernameFragment: this.farIceName },
        voice: { type: 'inbound-rtp', kind: 'audio', packetsReceived: voice },
        reports: { type: 'remote-inbound-rtp', kind: 'audio', roundTripTimeMeasurements: reports },
      }),
    );
  }

  close() {
    this.signalingState = 'closed';
  }
}

export function fakeRtc(phone = {}) {
  const rtc = {
    connections: [],
    streams: new Set(),
    createConnection() {
      rtc.connections.push(new FakeConnection(phone));
      return rtc.connections.at(-1);
    },
    async openMedia({ video }) {
      const tracks = ['audio', ...(video ? ['video'] : [])].map(kind => ({
        kind,
        enabled: true,
        async applyConstraints(constraints) {
          if (!this.enabled) throw new Error('switchCamera: camera is not running.');
          this.constraints = constraints;
        },
      }));
      if (tracks.some(({ kind }) => kind === phone.broken)) throw new Error('NotReadableError');
      const stream = {
        getTracks: () => tracks,
        getAudioTracks: () => tracks.slice(0, 1),
        getVideoTracks: () => tracks.slice(1),
      };
      rtc.streams.add(stream);
      return stream;
    },
    releaseMedia: stream => rtc.streams.delete(stream),
  };
  return rtc;
}

export function fakeSocket() {
  const listeners = new Set();
  const socket = {
    isUp: true,
    sent: [],
    wake() {},
    reconnect: jest.fn(),
    isReady: () => socket.isUp,
    send: frame => socket.isUp && socket.sent.push(frame) > 0,
    on(type, listener) {
      const entry = { type, listener };
      listeners.add(entry);
      return () => listeners.delete(entry);
    },
    emit: (type, frame) =>
      [...listeners].forEach(entry => entry.type === type && entry.listener(frame)),
  };
  return socket;
}
