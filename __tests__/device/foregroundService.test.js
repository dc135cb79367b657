import { AppState, Platform } from 'react-native';
import { phone } from '../../dev/preview/phone/phone';
import { tray } from '../../dev/preview/phone/tray';

Platform.OS = 'android';
jest.useFakeTimers();
const { holdForSending, holdService } = require('@device/foregroundService');

const holdForCall = () =>
  holdService({ types: ['camera', 'microphone'], channel: 'call', title: 'Call' });

async function serviceAfter(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  const { service } = tray.getState();
  return service && [service.title, ...service.android.foregroundServiceTypes];
}

function moveApp(state) {
  AppState.currentState = state;
  phone.setState({ inFront: state === 'active' });
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => moveApp('active'));

it('runs with the types of a call and of an upload, until both have ended', async () => {
  const endSending = holdForSending({ title: 'Sending' });
  expect(await serviceAfter(0)).toEqual(['Sending', 1]);
  const endCall = holdForCall();
  expect(await serviceAfter(0)).toEqual(['Call', 64, 128, 1]);

  moveApp('background');
  endCall();
  expect(await serviceAfter(5000)).toEqual(['Sending', 1]);
  endSending();
  expect(await serviceAfter(5000)).toBeNull();
});

it('still runs after a call is hung up and rejoined at once', async () => {
  const hangUp = holdForCall();
  await serviceAfter(0);
  hangUp();
  await serviceAfter(10);

  const hangUpAgain = holdForCall();
  expect(await serviceAfter(5000)).toEqual(['Call', 64, 128]);
  hangUpAgain();
  expect(await serviceAfter(5000)).toBeNull();
});

it('asks for the microphone only once the app is in front', async () => {
  moveApp('background');
  const hangUp = holdForCall();
  expect(await serviceAfter(5000)).toBeNull();
  moveApp('active');
  expect(await serviceAfter(0)).toEqual(['Call', 64, 128]);
  hangUp();
});
