import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

jest.mock('react-native-vision-camera', () => jest.requireActual('react-native-vision-camera/src'));

// As on Android, each photo size comes with each video size.
const formats = [
  [8000, 6000],
  [4000, 3000],
  [3072, 1728],
  [2592, 1944],
  [640, 480],
].flatMap(([photoWidth, photoHeight]) =>
  [
    [3840, 2160],
    [1280, 960],
    [176, 144],
  ].map(([videoWidth, videoHeight]) => ({ photoWidth, photoHeight, videoWidth, videoHeight })),
);
const back = { id: '0', position: 'back', physicalDevices: [], formats };
Object.assign(NativeModules, {
  CameraView: {},
  CameraDevices: {
    getConstants: () => ({ availableCameraDevices: [back] }),
    addListener() {},
    removeListeners() {},
  },
});
const { Camera, useCameraDevice } = require('@device/camera');

const Back = props => <Camera photo isActive device={useCameraDevice('back')} {...props} />;
const nativeProps = () => screen.UNSAFE_getByType('CameraView').props;

test('a 48-megapixel camera is asked for a photo near the size that is kept', () => {
  render(<Back />);
  expect(nativeProps().format).toMatchObject({ photoWidth: 2592, videoWidth: 1280 });
});

test('an error that the camera mends by itself is not passed on', () => {
  const onError = jest.fn();
  render(<Back onError={onError} />);
  for (const code of [
    'session/recoverable-error',
    'device/camera-already-in-use',
    'device/fatal-error',
  ])
    nativeProps().onError({ nativeEvent: { code, message: code } });
  expect(onError.mock.calls).toMatchObject([[{ code: 'device/fatal-error' }]]);
});

test('unless the camera has not started again after a few seconds', () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  const fail = () =>
    nativeProps().onError({ nativeEvent: { code: 'device/camera-already-in-use' } });
  render(<Back onError={onError} />);
  fail();
  nativeProps().onStarted();
  jest.advanceTimersByTime(10_000);
  expect(onError).not.toHaveBeenCalled();
  fail();
  jest.advanceTimersByTime(10_000);
  expect(onError).toHaveBeenCalledTimes(1);
});
