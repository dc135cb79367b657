import { phone } from './phone.js';

export const executors = new Map();

/** Plays the system's periodic wake, which waits for a network and skips an app that is in front. */
export async function runBackgroundTasks() {
  const { tasks, online, inFront } = phone.getState();
  if (!online || inFront) return;
  await Promise.all(Object.keys(tasks).map(taskName => executors.get(taskName)({})));
}
