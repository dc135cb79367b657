import { SECOND } from '@nogoya/rules';

// IP, UDP and relay headers, which the statistics leave out and the carrier bills.
const HEADER_BYTES = 32;
const SAMPLES_PER_MS = 48;

const sum = (entries, field) => entries.reduce((total, entry) => total + (entry[field] ?? 0), 0);
const scaled = (value, factor) => (value === undefined ? undefined : value * factor);

/** The few figures of a statistics report that the link policy reads. */
export function readSample(report, at) {
  const entries = [...report.values()];
  const all = type => entries.filter(entry => entry.type === type);
  const one = (type, kind) => all(type).find(entry => entry.kind === kind) ?? {};
  const transports = all('transport');
  const pair = report.get(transports[0]?.selectedCandidatePairId) ?? {};
  const voice = one('inbound-rtp', 'audio');
  const video = one('inbound-rtp', 'video');
  const sentVoice = one('remote-inbound-rtp', 'audio');
  const sentVideo = one('remote-inbound-rtp', 'video');

  return {
    at,
    bytesIn: sum(transports, 'bytesReceived'),
    bytesBilled:
      sum(transports, 'bytesReceived') +
      sum(transports, 'bytesSent') +
      (sum(transports, 'packetsReceived') + sum(transports, 'packetsSent')) * HEADER_BYTES,
    estimateKbps: scaled(pair.availableOutgoingBitrate, 1 / 1000),
    // A round trip keeps its last value for seconds, so its count tells whether it is news.
    pings: pair.responsesReceived,
    pingMs: scaled(pair.currentRoundTripTime, SECOND),
    farIceName: report.get(pair.remoteCandidateId)?.usernameFragment,
    voiceReports: sentVoice.roundTripTimeMeasurements ?? 0,
    videoReports: sentVideo.roundTripTimeMeasurements,
    videoReportMs: scaled(sentVideo.roundTripTime, SECOND),
    packetsIn: sum([voice, video], 'packetsReceived'),
    lostIn: sum([voice, video], 'packetsLost'),
    voiceLost: sum([voice, sentVoice], 'packetsLost'),
    voiceLostIn: voice.packetsLost ?? 0,
    concealedMs: (voice.concealedSamples - voice.silentConcealedSamples) / SAMPLES_PER_MS || 0,
    videoLossOut: sentVideo.fractionLost ?? 0,
    voicePacketsIn: voice.packetsReceived ?? 0,
    voicePacketsOut: one('outbound-rtp', 'audio').packetsSent ?? 0,
    videoPacketsIn: video.packetsReceived ?? 0,
    videoPacketsOut: one('outbound-rtp', 'video').packetsSent ?? 0,
    framesIn: video.framesDecoded ?? 0,
    jitterMs: (voice.jitter ?? 0) * SECOND,
    videoJitterMs: (video.jitter ?? 0) * SECOND,
    bufferedMs: (voice.jitterBufferTargetDelay ?? 0) * SECOND,
    bufferedSamples: voice.jitterBufferEmittedCount ?? 0,
  };
}
