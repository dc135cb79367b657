import { SECOND } from '@nogoya/rules';
import fc from 'fast-check';
import {
  CLEAR,
  decide,
  FIRST_POLICY,
  gradeLink,
  LIGHT,
  SHARP,
  VOICE,
} from '@services/call/engine/linkPolicy';
import { FIRST_READING, read } from '@services/call/engine/linkReading';
import { planFor, wishesFor } from '@services/call/engine/plan';

const WIFI = { pingMs: 40 };
const THREE_G = { pingMs: 200, estimateKbps: 240 };
const EDGE = { pingMs: 520 };

/** Feeds the policy two samples a second. */
function watchLink() {
  const counters = {};
  const link = { reading: FIRST_READING, policy: FIRST_POLICY, probes: 0 };

  link.run = (seconds, { grows, roomKbps, ...figures }) => {
    const steps = { at: SECOND / 2, bytesIn: 500, packetsIn: 8, pings: 1, ...grows };
    for (let tick = 0; tick < 2 * seconds; tick++) {
      for (const [name, step] of Object.entries(steps))
        counters[name] = (counters[name] ?? 0) + step;
      const still = {
        lostIn: 0,
        voiceLost: 0,
        voicePacketsIn: 0,
        voicePacketsOut: 0,
        videoPacketsOut: 0,
      };
      const { probedAt } = link.policy;
      const room = roomKbps && { at: probedAt, kbps: roomKbps };
      link.reading = read(link.reading, { ...still, ...counters, ...figures });
      link.policy = decide(link.policy, { ...link.reading, room });
      if (link.policy.probedAt !== probedAt) link.probes++;
    }
    return link.policy;
  };
  return link;
}

test.each([
  ['a spotless link', WIFI, SHARP, 'good'],
  ['3G', THREE_G, CLEAR, 'good'],
  ['a thin link', { ...THREE_G, estimateKbps: 100 }, LIGHT, 'fair'],
  ['EDGE', { ...EDGE, roomKbps: 80 }, VOICE, 'weak'],
  ['a distant but wide link', { pingMs: 650, roomKbps: 2000 }, CLEAR, 'good'],
])('%s settles on its rung', (name, figures, rung, grade) => {
  const link = watchLink();
  expect(link.run(300, figures)).toMatchObject({ rung, pauses: 0 });
  expect(gradeLink(link.policy, link.reading)).toBe(grade);
});

test('video stops as soon as the link collapses, and comes back by itself', () => {
  const link = watchLink();
  link.run(10, THREE_G);
  expect(link.run(0.5, { ...THREE_G, estimateKbps: 85 }).rung).toBe(VOICE);
  expect(link.run(120, { ...EDGE, roomKbps: 80 }).rung).toBe(VOICE);
  expect(link.run(8, { ...THREE_G, roomKbps: 400 }).rung).toBe(CLEAR);
});

test('video stops when what comes in thins out and runs late, and not for either alone', () => {
  const rungAfter = (kbps, videoJitterMs) => {
    const link = watchLink();
    link.run(10, { ...THREE_G, videoJitterMs: 10, grows: { bytesIn: 200 * 62.5 } });
    return link.run(0.5, { ...THREE_G, videoJitterMs, grows: { bytesIn: kbps * 62.5 } }).rung;
  };
  expect([rungAfter(70, 30), rungAfter(70, 10), rungAfter(200, 30)]).toEqual([VOICE, CLEAR, CLEAR]);
});

test('a quick link that the first probe found thin is not tried with video', () => {
  expect(watchLink().run(60, { pingMs: 120, roomKbps: 50 })).toMatchObject({
    rung: VOICE,
    pauses: 0,
  });
});

test('the voice is made sturdy by a gap that its copies did not fill, and not by loss alone', () => {
  const link = watchLink();
  const lossy = concealedMs => ({
    ...THREE_G,
    grows: { voiceLost: 2, voiceLostIn: 2, concealedMs },
  });
  expect(link.run(10, lossy(0)).isSturdy).toBe(false);
  expect(link.run(0.5, lossy(120)).isSturdy).toBe(true);
  expect(link.run(121, lossy(0)).isSturdy).toBe(false);
});

test('a buffer that the present jitter needs is not dropped', () => {
  const grows = { bufferedSamples: 1, bufferedMs: 400 };
  expect(watchLink().run(10, { ...EDGE, jitterMs: 40, grows }).backlogDrops).toBe(0);
});

test('a backlog is dropped although the spike that left it has raised the jitter', () => {
  const link = watchLink();
  link.run(10, { ...EDGE, jitterMs: 5, grows: { bufferedSamples: 1, bufferedMs: 80 } });
  const late = { ...EDGE, jitterMs: 40, grows: { bufferedSamples: 1, bufferedMs: 400 } };
  expect(link.run(1, late).backlogDrops).toBe(1);
});

test('a full queue stops video even while the estimate looks fine', () => {
  const link = watchLink();
  link.run(10, THREE_G);
  expect(link.run(1, { ...THREE_G, pingMs: 1200 }).rung).toBe(CLEAR);
  expect(link.run(3, { ...THREE_G, pingMs: 1200 }).rung).toBe(VOICE);
});

test('when probes go unanswered video is tried blind, and ever more rarely', () => {
  const link = watchLink();
  const waits = Array.from({ length: 5 }, () => {
    let seconds = 1;
    while (link.run(1, EDGE).rung === VOICE) seconds++;
    link.run(0.5, { pingMs: 1500, estimateKbps: 85 });
    return seconds;
  });
  expect(waits).toEqual([41, 40, 80, 160, 240]);
});

test('an estimate that wavers round a threshold does not make the picture flap', () => {
  const link = watchLink();
  link.run(5, THREE_G);
  const rungs = [140, 160, 130, 155].map(
    estimateKbps => link.run(2, { ...THREE_G, estimateKbps }).rung,
  );
  expect(new Set(rungs)).toEqual(new Set([CLEAR]));
});

test('a blackout is not held against the link', () => {
  const link = watchLink();
  link.run(10, THREE_G);
  link.run(10, { ...THREE_G, estimateKbps: 85, grows: { bytesIn: 0, packetsIn: 0, pings: 0 } });
  const policy = link.run(0.5, { ...THREE_G, estimateKbps: 85 });
  expect([planFor(policy, 300).video.active, policy.pauses]).toEqual([true, 0]);
});

test('speech is sent twice while packets are lost, unless that overloads the link', () => {
  const link = watchLink();
  const clean = { ...EDGE, roomKbps: 30 };
  const lossy = { ...clean, grows: { voiceLost: 1 } };
  expect(link.run(10, clean).isRedundant).toBe(false);
  expect(link.run(1, lossy).isRedundant).toBe(true);
  expect(link.run(1, { ...lossy, pingMs: 1400 }).isRedundant).toBe(false);
  expect(link.run(11, lossy).isRedundant).toBe(true);
  expect(link.run(31, clean).isRedundant).toBe(false);
});

test('the old delay that a paused video keeps reporting is not taken for a queue', () => {
  const link = watchLink();
  link.run(5, EDGE);
  link.run(2, { ...EDGE, videoReportMs: 1500, grows: { pings: 0, videoReports: 1 } });
  expect(link.reading.queueMs).toBe(0);
});

test('a backlog of voice is dropped only once the far end falls silent', () => {
  const link = watchLink();
  const late = { bufferedSamples: 1, bufferedMs: 900 };
  const whileSpeaking = link.run(3, { ...EDGE, grows: { ...late, voicePacketsIn: 8 } });
  expect(whileSpeaking.backlogDrops).toBe(0);
  expect(link.run(0.5, { ...EDGE, grows: late }).backlogDrops).toBe(0);
  expect(link.run(1.5, { ...EDGE, grows: late }).backlogDrops).toBe(1);
});

test('whatever the link does, video stays within the limit that was asked for', () => {
  const spell = fc.record({
    pingMs: fc.integer({ min: 1, max: 3000 }),
    estimateKbps: fc.option(fc.integer({ min: 1, max: 5000 }), { nil: undefined }),
    roomKbps: fc.nat(5000),
  });
  fc.assert(
    fc.property(
      fc.array(spell, { maxLength: 20 }),
      fc.constantFrom(0, 65, 300),
      (spells, limit) => {
        const link = watchLink();
        return spells.every(figures => {
          const { video, session } = planFor(link.run(2, figures), limit);
          const fits = video.maxBitrate > 0 && video.maxBitrate <= limit * 1000;
          return (fits || !video.active) && session.startKbps <= session.mostKbps;
        });
      },
    ),
    { seed: 1 },
  );
});

test('only a far end that does not adapt is asked to follow the link', () => {
  const policy = { rung: VOICE, isRedundant: true };
  expect(wishesFor(policy, SHARP, true)).toMatchObject({ videoKbps: 300, refusesVideo: false });
  expect(wishesFor(policy, SHARP, false)).toMatchObject({ refusesVideo: true, isRedundant: true });
});
