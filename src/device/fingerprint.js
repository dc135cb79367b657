import Biometrics from 'react-native-biometrics';

// The phone's own PIN is not accepted: on a shared phone, everybody knows it.
const sensor = new Biometrics({ allowDeviceCredentials: false });

export const hasFingerprint = async () => (await sensor.isSensorAvailable()).available;

/** False when it is cancelled, and when the sensor has locked itself after too many tries. */
export const askFingerprint = ({ title, cancel }) =>
  sensor.simplePrompt({ promptMessage: title, cancelButtonText: cancel }).then(
    ({ success }) => success,
    () => false,
  );
