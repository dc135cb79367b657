import { chooserFrom } from '@nogoya/dev/testing/chooser.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { paidVisit } from '@nogoya/dev/testing/visits.js';
import { DAY, HOUR, MINUTE, SECOND } from '@nogoya/rules';
import { expect, it } from 'vitest';

const SEEDS = Array.from({ length: Number(process.env.CONSULTATION_ROUNDS ?? 4) }, (_, n) => n + 1);
const SIDE_BY_SIDE = 20;
const WINDOW_MS = 35 * MINUTE;
const JUMPS = [SECOND, 20 * SECOND, 45 * SECOND, 3 * MINUTE, 6 * MINUTE, 9 * MINUTE];

const world = serverUnderTest();

/** One consultation, beside the test's own account of what truly happened in it. */
async function startRun(seed) {
  const pick = chooserFrom(seed);
  const visit = await paidVisit(world, { mode: pick(['video', 'video', 'video', 'chat']) });
  const truth = { writers: '', heardMs: 0, isHearing: false, hasTried: false, isCompleted: false };
  const endingSound = action => () => action().then(() => (truth.isHearing = false));
  const trying = action => async () => (await action()) && (truth.hasTried = true);
  const write = role => async () => (await visit.write(role)) && (truth.writers += role[0]);
  const nothing = () => {};

  const join = trying(() => visit.enter('patient'));
  const hear = async () => (truth.isHearing = await visit.sound(true));
  const switchToChat = endingSound(() => visit.leave('patient', 'chat'));
  const stops = [() => visit.sound(false), () => visit.drop('patient')].map(endingSound);
  const patient = pick([
    [nothing],
    [switchToChat, trying(write('patient'))],
    [join, join, hear, hear, ...stops],
  ]);

  const enter = () => visit.enter('doctor');
  const start = () => visit.clinic('start');
  const complete = async () => (truth.isCompleted ||= await visit.clinic('complete'));
  const doctor = pick([
    [nothing, nothing, write('doctor')],
    [enter, enter, () => visit.drop('doctor'), () => visit.leave('doctor')],
    [enter, nothing, write('doctor')],
    [start, enter, complete, ...Array(9).fill(nothing)],
  ]);

  return {
    seed,
    visit,
    truth,
    async step() {
      for (const side of pick([
        [doctor, patient],
        [patient, doctor],
      ]))
        await pick(side)();
      await visit.renew();
    },
    reportLate: pick([nothing, nothing, trying(() => visit.attempt(MINUTE))]),
  };
}

it(
  'in any order of events, keeps a fee only for a visit that was completed, held or truly missed',
  { timeout: SEEDS.length * MINUTE },
  async () => {
    const endings = new Set();
    for (const seed of SEEDS) {
      const pick = chooserFrom(-seed);
      const runs = await Promise.all(
        Array.from({ length: SIDE_BY_SIDE }, (_, n) => startRun(seed * SIDE_BY_SIDE + n)),
      );
      const onAll = action => Promise.all(runs.map(action));
      await world.advance(HOUR - 5 * MINUTE);

      let downMs = 0;
      for (let elapsedMs = 0; elapsedMs <= WINDOW_MS + 5 * MINUTE;) {
        await onAll(run => run.step());
        const ms = pick(JUMPS);
        const isDown = seed % 3 === 0 && pick([true, true, false]);
        await world.advance(ms, { isDown });
        for (const { truth } of runs) truth.heardMs += truth.isHearing ? ms : 0;
        if (isDown) downMs += Math.max(0, Math.min(ms, WINDOW_MS - elapsedMs));
        elapsedMs += ms;
      }
      await onAll(run => run.visit.disconnect().then(run.reportLate));
      await world.advance(DAY);

      await onAll(async ({ visit, truth, ...run }) => {
        const { statusEvent, refunds, startedAt } = await visit.read();
        const wasHeld = truth.heardMs >= MINUTE || /d.*p.*d.*p.*d/.test(truth.writers);
        const about = `seed ${run.seed}: ${statusEvent} after ${JSON.stringify(truth)}`;
        endings.add(statusEvent);
        expect(statusEvent === 'completed', about).toBe(
          truth.isCompleted || (wasHeld && Boolean(startedAt)),
        );
        if (statusEvent === 'patient_absent')
          expect([visit.mode, truth.hasTried, downMs < 2 * MINUTE], about).toEqual([
            'video',
            false,
            true,
          ]);
        expect(refunds, about).toHaveLength(
          ['completed', 'patient_absent'].includes(statusEvent) ? 0 : 1,
        );
      });
    }
    expect([...endings]).toEqual(
      expect.arrayContaining([
        'completed',
        'not_held',
        'patient_absent',
        'doctor_absent',
        'service_down',
        'tried_offline',
      ]),
    );
  },
);
