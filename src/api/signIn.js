import { deviceName } from '@device/details';
import { publicApi } from './client';

/** A code sent under a minute ago is still on its way, which is as good as a new one. */
export const orCodeOnItsWay = to => error => {
  if (error.code !== 'resend_too_soon') throw error;
  return { to, resendAt: error.details.retryAt };
};

export const requestCode = to => publicApi.post('/auth/code', { to }).catch(orCodeOnItsWay(to));

export const requestSession = answers =>
  publicApi.post('/auth/session', { ...answers, deviceName: deviceName() });

export const requestPinReset = answers => publicApi.post('/auth/pin-reset', answers);
