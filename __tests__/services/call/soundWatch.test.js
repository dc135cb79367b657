import { FIRST_WATCH, isSoundLost, watchSound } from '@services/call/engine/soundWatch';

/** Whether sound counts as lost after samples that are each `[at, voicePacketsIn, isPaused]`. */
function isLostAfter(...steps) {
  const samples = [];
  let watch = FIRST_WATCH;
  for (const [at, voicePacketsIn, isPaused] of [[-250, 0], [0, 6], ...steps]) {
    samples.push({ at, voicePacketsIn });
    watch = watchSound(watch, { at, heardAt: at, samples }, { isPaused });
  }
  return isSoundLost(watch, { roundTripMs: 200 }, true);
}

const voiceless = (from, isPaused) =>
  Array.from({ length: 12 }, (_, index) => [from + 250 * (index + 1), 6, isPaused]);

test('three seconds with no voice are lost sound, unless the phone was only slow to look', () => {
  expect([isLostAfter(...voiceless(0)), isLostAfter([3000, 6])]).toEqual([true, false]);
});

test('a voice that does not come back after a pause is lost', () => {
  const pause = voiceless(0, true);
  expect([isLostAfter(...pause), isLostAfter(...pause, ...voiceless(3000))]).toEqual([false, true]);
});
