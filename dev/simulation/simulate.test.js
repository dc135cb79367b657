import { MINUTE } from '@nogoya/rules';
import { expect, test } from 'vitest';
import { simulate } from './simulate.js';

test(
  'cuts, lost acks and restarts of app and server lose, double, reorder and leave behind nothing',
  { timeout: 4 * MINUTE },
  async () => {
    const { stored, deletedFiles, faults, events } = await simulate({
      seed: 1,
      messages: 400,
      serverRestarts: 1,
    });
    expect(faults).toEqual({
      lost: 0,
      lostPages: 0,
      doubled: 0,
      reordered: 0,
      staleScreens: 0,
      withdrawnTextsLeft: 0,
      withdrawnFilesLeft: 0,
    });
    expect(stored + events.cancel).toBeGreaterThanOrEqual(400);
    expect([deletedFiles, ...Object.values(events)]).not.toContain(0);
  },
);
