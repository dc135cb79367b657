import { phone } from '../phone/phone.js';

export default class ReactNativeBiometrics {
  async isSensorAvailable() {
    return { available: true, biometryType: 'Biometrics' };
  }

  async simplePrompt() {
    return phone.getState().fingerprint
      ? { success: true }
      : { success: false, error: 'User cancellation' };
  }
}
