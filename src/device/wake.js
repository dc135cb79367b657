import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, getRegisteredTasksAsync } from 'expo-task-manager';
import pLimit from 'p-limit';

const TASK = 'wake';

const inTurn = pLimit(1);

/** Runs `work` at each periodic wake. The system lets the app run until it has resolved. */
export const handleWakes = work =>
  defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success));

/** Asks to be woken every `minutes` at most, or never with null. The system waits for a network. */
export const wakeEvery = minutes =>
  inTurn(async () => {
    const task = (await getRegisteredTasksAsync()).find(({ taskName }) => taskName === TASK);
    if (task?.options.minimumInterval === minutes) return;
    // A task that is already registered keeps its interval.
    await unregisterTaskAsync(TASK);
    if (minutes) await registerTaskAsync(TASK, { minimumInterval: minutes });
  });
