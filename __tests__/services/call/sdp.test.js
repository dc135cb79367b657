import { stateWishes, tuneRemote, videoLimitOf } from '@services/call/engine/sdp';
import { SDP } from './fakes';

const VOICE = { voiceKbps: 12, isRedundant: false, leastKbps: 10, startKbps: 12, mostKbps: 40 };
const linesOf = sdp => sdp.split('\r\n');

test('a description keeps Opus, its redundancy, VP8, its retransmission and the rotation', () => {
  const sdp = tuneRemote(SDP, VOICE);
  expect(sdp).not.toMatch(/VP9|PCMU|:98|:99|audio-level/);
  expect(linesOf(sdp)).toEqual(
    expect.arrayContaining([
      'm=audio 9 UDP/TLS/RTP/SAVPF 111 63',
      expect.stringContaining(
        'a=fmtp:111 minptime=10;usedtx=1;useinbandfec=1;maxaveragebitrate=12000;',
      ),
      'a=ptime:40',
      'm=video 9 UDP/TLS/RTP/SAVPF 96 97',
      'a=extmap:13 urn:3gpp:video-orientation',
    ]),
  );
});

test('redundancy is switched on by naming it first', () => {
  expect(tuneRemote(SDP, { ...VOICE, isRedundant: true })).toContain('SAVPF 63 111\r\n');
});

test('a sturdy voice comes in long packets, and can be asked for again', () => {
  const sturdy = tuneRemote(SDP, { ...VOICE, isSturdy: true });
  expect(sturdy).toContain('a=rtcp-fb:111 nack\r\na=ptime:120');
  expect(tuneRemote(sturdy, VOICE)).not.toMatch(/111 nack|ptime:120/);
});

test('tuning what the other engine has already edited repeats no line', () => {
  const sent = stateWishes(SDP, { voiceKbps: 24, videoKbps: 300 });
  expect(linesOf(tuneRemote(sent, VOICE)).sort()).toEqual(linesOf(tuneRemote(SDP, VOICE)).sort());
});

test('a far end with none of the preferred codecs keeps its own', () => {
  expect(tuneRemote(SDP.replace('VP8', 'H264'), VOICE)).toContain('SAVPF 98 99 96 97');
});

test.each([
  [{ videoKbps: 65 }, 65],
  [{ videoKbps: 0 }, 0],
  [{ videoKbps: 65, refusesVideo: true }, 0],
])('the wish %o reads back as %i kbit/s', (wishes, limit) => {
  expect(videoLimitOf(stateWishes(SDP, { ...VOICE, ...wishes }))).toBe(limit);
});

test('an untouched description sets no limit', () => {
  expect(videoLimitOf(SDP)).toBe(Infinity);
});
