import { keptSize } from '@nogoya/rules';
import fc from 'fast-check';

jest.mock('expo', () => jest.requireActual('@device/expo'));
jest.mock('expo-image-manipulator', () => jest.requireActual('expo-image-manipulator/src'));
jest.mock('expo-task-manager', () => jest.requireActual('expo-task-manager/build/TaskManager'));
jest.mock('expo-background-task', () =>
  jest.requireActual('expo-background-task/build/BackgroundTask'),
);

const held = new Set();
const tasks = new Map();
const listeners = {};
let source;

function hold(object) {
  held.add(object);
  return Object.assign(object, { release: () => held.delete(object) });
}

/** Follows a picture's size as Android does, and throws where it would. */
function manipulate(given) {
  let { width, height } = given.width ? given : source;
  const change = work => argument => {
    ({ width, height } = work(argument));
    return context;
  };
  const saveAsync = async ({ format }) => ({
    uri: `file:///cache/a.${format}`,
    width,
    height,
    base64: btoa(source.webp),
  });
  const context = hold({
    resize: change(size => size),
    rotate: change(degrees =>
      degrees % 180 ? { width: height, height: width } : { width, height },
    ),
    crop: change(area => {
      if (area.originX + area.width > width || area.originY + area.height > height)
        throw new Error('Outside');
      return area;
    }),
    renderAsync: async () => hold({ width, height, saveAsync }),
  });
  return context;
}

const ExpoTaskManager = {
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'execute',
  addListener: (name, listener) => (listeners[name] = listener),
  isTaskRegisteredAsync: async name => tasks.has(name),
  getRegisteredTasksAsync: async () =>
    [...tasks].map(([taskName, options]) => ({ taskName, options })),
  notifyTaskFinishedAsync: jest.fn(),
};
const ExpoBackgroundTask = {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => tasks.set(name, options),
  unregisterTaskAsync: async name => tasks.delete(name),
};
globalThis.expo = {
  modules: { ExpoImageManipulator: { manipulate }, ExpoTaskManager, ExpoBackgroundTask },
};
const { redraw } = require('@device/pictures');
const { handleWakes, wakeEvery } = require('@device/wake');
const { drawPage, turned, WHOLE_SHOT, withSidesMoved } = require('@services/files/pages');

test.each([
  ['RIFFWEBPVP8 ', 'image/jpeg'],
  ['RIFFWEBPVP8XALPHVP8 ', 'image/png'],
])(
  'a picture whose sample is %s is redrawn as %s, and its bitmaps are freed',
  async (webp, mimeType) => {
    source = { width: 3000, height: 4000, webp };
    const options = { sizeFor: keptSize, quality: 80, mayBeTransparent: true };
    expect(await redraw('/cache/a', options)).toMatchObject({
      mimeType,
      width: 1500,
      height: 2000,
    });
    expect(held.size).toBe(0);
  },
);

test('however a page is dragged and turned, its crop stays inside the picture', () => {
  const side = fc.integer({ min: 100, max: 2600 });
  const drag = fc.dictionary(
    fc.constantFrom(...Object.keys(WHOLE_SHOT)),
    fc.double({ min: -2, max: 2, noNaN: true }),
    { maxKeys: 1 },
  );
  const holds = async (width, height, drags) => {
    source = { width, height, webp: '' };
    const page = drags.reduce(
      (last, moves) => turned({ ...last, crop: withSidesMoved(last.crop, moves) }),
      { turns: 0, crop: WHOLE_SHOT },
    );
    const drawn = await drawPage('/cache/a', page);
    expect(Math.min(drawn.width, drawn.height)).toBeGreaterThanOrEqual(15);
  };
  return fc.assert(fc.asyncProperty(side, side, fc.array(drag), holds), { seed: 1 });
});

test('the periodic wake takes a new interval, runs to its end, and can be stopped', async () => {
  const work = jest.fn(async () => {});
  handleWakes(work);
  await Promise.all([wakeEvery(720), wakeEvery(15)]);
  expect([...tasks]).toEqual([['wake', { minimumInterval: 15 }]]);

  await listeners.execute({ executionInfo: { eventId: '1', taskName: 'wake' } });
  expect(work).toHaveBeenCalled();
  expect(ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith('wake', {
    eventId: '1',
    result: 1,
  });
  await wakeEvery(null);
  expect(tasks.size).toBe(0);
});
