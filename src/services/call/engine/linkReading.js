import { SECOND } from '@nogoya/rules';

const FLOOR_WINDOW_MS = 15 * SECOND;
// A voice that says nothing still sends a pair of packets every 400 ms. Speech sends one every 120
// at least, so telling them apart takes a while.
const SILENCE = { windowMs: 700, msPerPacket: 160 };
const STEADY_MS = 2.5 * SECOND;
const LATELY_MS = 0.65 * SECOND;
const GAP = { packets: 2, ms: 80 };
const LOSS_WINDOW_MS = 5 * SECOND;

export const QUEUE = { calm: 150, building: 300, full: 500 };

export const FIRST_READING = {
  samples: [],
  roundTrips: [],
  heardAt: null,
  silentMs: 0,
  voiceAt: -Infinity,
  frameAt: -Infinity,
  lossAt: -Infinity,
  videoOutAt: -Infinity,
  videoStoppedAt: -Infinity,
  speechAt: -Infinity,
  queueMs: 0,
  loss: 0,
  bufferMs: 0,
};

/** What the link is like now, from the reading before and one more sample. Pure. */
export function read(before, sample) {
  const { at } = sample;
  const last = before.samples.at(-1);
  const growth = (field, since = last) => Math.max(0, sample[field] - (since?.[field] ?? 0));
  const within = ms => entry => at - entry.at <= ms;

  const samples = [...before.samples.filter(within(LOSS_WINDOW_MS)), sample];
  // Reports on video come more often than pings, but echo an old delay until it has run a while.
  const videoOutAt = growth('videoPacketsOut') > 0 ? at : before.videoOutAt;
  const videoStoppedAt = at - videoOutAt > SECOND ? at : before.videoStoppedAt;
  const isVideoSteady = at - videoStoppedAt > STEADY_MS;
  const news = [
    sample.pings !== last?.pings && sample.pingMs,
    isVideoSteady && sample.videoReports !== last?.videoReports && sample.videoReportMs,
  ].filter(Number.isFinite);
  const roundTrips = before.roundTrips.filter(within(FLOOR_WINDOW_MS));
  if (news.length > 0) roundTrips.push({ at, ms: Math.min(...news) });
  const roundTripMs = roundTrips.at(-1)?.ms ?? before.roundTripMs;
  const floorMs = Math.min(roundTripMs, ...roundTrips.map(({ ms }) => ms));

  // The count can fall, when a restart discards an old path along with its bytes.
  const isHeard = growth('bytesIn') > 0 || growth('packetsIn') > 0;
  const heardAt = isHeard ? at : before.heardAt;
  const lost = growth('lostIn', samples[0]);
  const prior = samples.findLast(entry => at - entry.at >= SILENCE.windowMs) ?? samples[0];
  const isSparse = field => growth(field, prior) < (at - prior.at) / SILENCE.msPerPacket;
  const kbpsIn = (from, to) => (8 * (to.bytesIn - from.bytesIn)) / (to.at - from.at);
  const [earlier, lately] = [STEADY_MS, LATELY_MS].map(ms => samples.find(within(ms)));
  const played = growth('bufferedSamples');

  return {
    at,
    samples,
    roundTrips,
    roundTripMs,
    roundTripAt: roundTrips.at(-1)?.at,
    /** How long packets now wait in a queue, beyond the path's own delay. */
    queueMs: roundTripMs - floorMs || 0,
    recentQueueMs: Math.max(0, ...roundTrips.map(({ ms }) => ms - floorMs)),
    estimateKbps: sample.estimateKbps,
    hasCollapsed: sample.estimateKbps < samples[0].estimateKbps / 2,
    loss: lost / (lost + growth('packetsIn', samples[0])) || 0,
    videoLossOut: sample.videoLossOut,
    lossAt: growth('lostIn') + growth('voiceLost') > 0 ? at : before.lossAt,
    /** Whether packets lost in a row have just left a gap in the far end's speech. */
    hasGap: growth('voiceLostIn', lately) >= GAP.packets && growth('concealedMs', lately) >= GAP.ms,
    inflow: {
      kbps: kbpsIn(lately, sample),
      usualKbps: kbpsIn(earlier, lately),
      jitterMs: sample.videoJitterMs,
      usualJitterMs: lately.videoJitterMs,
    },
    heardAt,
    silentMs: at - (heardAt ?? at),
    /** Whether packets were coming thick and fast when they last came. */
    wasBusy: isHeard
      ? growth('videoPacketsIn', samples.find(within(1.2 * SECOND))) > 4
      : before.wasBusy,
    voiceAt: growth('voicePacketsIn') > 0 ? at : before.voiceAt,
    frameAt: growth('framesIn') > 0 ? at : before.frameAt,
    isQuiet: isSparse('voicePacketsOut'),
    speechAt: isSparse('voicePacketsIn') ? before.speechAt : at,
    /** The jitter that has lasted: one spike raises the latest figure for seconds. */
    jitterMs: Math.min(...samples.map(({ jitterMs = 0 }) => jitterMs)),
    bufferMs: played > 0 ? growth('bufferedMs') / played : before.bufferMs,
  };
}
