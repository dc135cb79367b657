import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Tries `condition` until it gives a truthy value, and gives that. */
export async function waitUntil(condition, deadline = performance.now() + PATIENCE_MS) {
  for (;;) {
    const value = await condition();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${condition}`);
    await sleep(20);
  }
}

export const whenListening = port =>
  waitUntil(() => {
    const probe = connect(port, '127.0.0.1');
    return once(probe, 'connect')
      .then(Boolean, () => false)
      .finally(() => probe.destroy());
  });
