/** Edits of session descriptions: the only way that a phone can set these options. */

const KEPT_CODECS = { audio: ['opus', 'red'], video: ['vp8'] };
const KEPT_EXTENSIONS = {
  audio: /sdes:mid/,
  video: /sdes:mid|transport-wide-cc|video-orientation/,
};
// At 20 ms a packet's headers weigh twice as much as its speech. Longer ones make the voice later.
const PACKET_MS = { usual: 40, sturdy: 120 };
// Some stacks read a limit of 0 as no limit.
const NO_VIDEO_KBPS = 20;

const isOfCodec = line => line.match(/^a=(?:rtpmap|fmtp|rtcp-fb):(\d+) /)?.[1];
const captures = (lines, pattern) => lines.flatMap(line => line.match(pattern)?.[1] ?? []);
const payloadsOf = (lines, codec) => captures(lines, new RegExp(`^a=rtpmap:(\\d+) ${codec}/`, 'i'));

function editSections(sdp, edits) {
  const edit = section => {
    const lines = section.trim().split(/\r?\n/);
    return edits[section.match(/^m=(\w+)/)?.[1]]?.(lines) ?? lines;
  };
  return [...sdp.split(/^(?=m=)/m).flatMap(edit), ''].join('\r\n');
}

/** Keeps the named codecs, in that order, with their retransmission streams. */
function keepOnly(lines, kind, codecs = KEPT_CODECS[kind]) {
  const payloads = codecs
    .flatMap(codec => payloadsOf(lines, codec))
    .flatMap(id => [id, ...captures(lines, new RegExp(`^a=fmtp:(\\d+) apt=${id}\\b`))]);
  if (payloads.length === 0) return lines;

  const isKept = line =>
    line.startsWith('a=extmap:')
      ? KEPT_EXTENSIONS[kind].test(line)
      : !isOfCodec(line) || payloads.includes(isOfCodec(line));
  const media = [...lines[0].split(' ').slice(0, 3), ...payloads].join(' ');
  return [media, ...lines.slice(1).filter(isKept)];
}

function withOptions(lines, codec, options) {
  const [payload] = payloadsOf(lines, codec);
  if (!payload) return lines;
  const prefix = `a=fmtp:${payload} `;
  const given = captures(lines, new RegExp(`^${prefix}(.*)`)).flatMap(list => list.split(';'));
  const merged = [
    ...given.filter(option => !(option.split('=')[0].trim() in options)),
    ...Object.entries(options).map(option => option.join('=')),
  ];
  return [...lines.filter(line => !line.startsWith(prefix)), prefix + merged.join(';')];
}

function askForVoice(lines, { voiceKbps, isRedundant, isSturdy }) {
  const kept = keepOnly(lines, 'audio', isRedundant ? ['red', 'opus'] : undefined);
  const options = { usedtx: 1, useinbandfec: 1, maxaveragebitrate: voiceKbps * 1000 };
  const tuned = withOptions(kept, 'opus', options).filter(
    line => !/^a=(ptime:|rtcp-fb:\d+ nack)/.test(line),
  );
  if (!isSturdy) return [...tuned, `a=ptime:${PACKET_MS.usual}`];
  const resending = payloadsOf(lines, 'opus').map(payload => `a=rtcp-fb:${payload} nack`);
  return [...tuned, ...resending, `a=ptime:${PACKET_MS.sturdy}`];
}

const unlimited = lines => keepOnly(lines, 'video').filter(line => !line.startsWith('b='));

const limitedTo = (lines, kbps) =>
  unlimited(lines).flatMap(line =>
    line.startsWith('c=') ? [line, `b=AS:${kbps}`, `b=TIAS:${kbps * 1000}`] : line,
  );

/** The far end's description, rewritten to ask of this side's encoders what the plan wants. */
export function tuneRemote(sdp, session) {
  // They bound the whole connection. Set on the video codec, each change of the voice would undo them.
  const bounds = {
    'x-google-min-bitrate': session.leastKbps,
    'x-google-start-bitrate': session.startKbps,
    'x-google-max-bitrate': session.mostKbps,
  };
  return editSections(sdp, {
    audio: lines => withOptions(askForVoice(lines, session), 'opus', bounds),
    video: unlimited,
  });
}

const NOT_RECEIVING = { 'a=sendrecv': 'a=sendonly', 'a=recvonly': 'a=inactive' };

/**
 * This side's description as it is sent: a third of the size, and stating in standard terms what
 * this side wishes to receive, which an untouched RTCPeerConnection obeys.
 */
export const stateWishes = (sdp, wishes) =>
  editSections(sdp, {
    audio: lines => askForVoice(lines, wishes),
    video: lines =>
      limitedTo(lines, wishes.videoKbps || NO_VIDEO_KBPS).map(
        line => (wishes.refusesVideo && NOT_RECEIVING[line]) || line,
      ),
  });

/** The most video that a description asks to receive, in kbit/s. */
export function videoLimitOf(sdp) {
  const video = sdp.split(/^(?=m=)/m).find(section => section.startsWith('m=video'));
  if (!video || /^a=(sendonly|inactive)/m.test(video)) return 0;
  const kbps = Number(video.match(/^b=AS:(\d+)/m)?.[1] ?? Infinity);
  return kbps > NO_VIDEO_KBPS ? kbps : 0;
}

/** The description as if the far end had no voice stream, which discards that stream's receiver. */
export const withoutVoiceSource = sdp =>
  editSections(sdp, { audio: lines => lines.filter(line => !line.startsWith('a=ssrc:')) });
