import { SECOND } from '@nogoya/rules';
import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import pLimit from 'p-limit';
import { isInFront, watchAppState } from './appState';
import { holdIosTime } from './native';
import { isAndroid, showNotification } from './notifications';

const TYPES = {
  camera: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  dataSync: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
};
// Notifee answers before its service has stopped, and one started meanwhile stops with it.
const STOPPING_MS = SECOND;

const holds = new Set();
const inTurn = pLimit(1);
let running = null;

// React Native runs no timer in the background unless a task such as this one is under way.
notifee.registerForegroundService(async () => running?.task);

function createTask() {
  let endTask;
  return { task: new Promise(resolve => (endTask = resolve)), endTask };
}

async function stop() {
  if (!running) return;
  running.endTask();
  running = null;
  await notifee.stopForegroundService();
  await new Promise(resolve => setTimeout(resolve, STOPPING_MS));
}

async function followHolds() {
  if (holds.size === 0) return stop();
  const call = [...holds].find(({ types }) => types.includes('microphone'));
  const types = Object.keys(TYPES).filter(type => [...holds].some(one => one.types.includes(type)));
  // Android ends an app that asks for the camera or the microphone from the background.
  if (running?.types === types.join() || (call && !isInFront())) return;

  const { channel, title, body } = call ?? [...holds][0];
  running ??= createTask();
  // Shown again under the same id, a notification changes the types of the service that runs.
  await showNotification({
    id: 'service',
    channel,
    title,
    body,
    android: {
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      foregroundServiceTypes: types.map(type => TYPES[type]),
    },
  });
  running.types = types.join();
}

// Android may refuse the service to an app in the background. It is asked again at the return.
const follow = () => inTurn(followHolds).catch(() => {});

/**
 * Keeps the app running on Android after it is left, and gives the function that lets go. Notifee
 * has one service, so it runs with the types of every `{ types, channel, title, body }` held.
 */
export function holdService(hold) {
  if (!isAndroid) return () => {};
  const stopWatching = watchAppState(follow);
  holds.add(hold);
  follow();
  return () => {
    stopWatching();
    holds.delete(hold);
    follow();
  };
}

/** The same on either system, for sending. Android shows the `{ title, body }`. */
export const holdForSending = words =>
  isAndroid ? holdService({ ...words, types: ['dataSync'], channel: 'sending' }) : holdIosTime();
