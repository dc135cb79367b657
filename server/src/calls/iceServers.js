import { HOUR, SECOND, toMs } from '@nogoya/rules';
import { turnCredential } from '../gateways/turnCredential.js';

// An ICE restart allocates anew, so a credential has to outlast the longest call.
const CREDENTIAL_LIFE_MS = 4 * HOUR;

export function iceServersFor({ settings, keys, caller, now }, appointmentId) {
  const { urls, secret } = settings.turn;
  const expiry = Math.floor((toMs(now) + CREDENTIAL_LIFE_MS) / SECOND);
  // coturn counts its quota by this name and logs it, so it is stable and names nobody.
  const participant = keys.sign('turn', `${appointmentId} ${caller.role}`).slice(0, 16);
  const username = `${expiry}:${participant}`;
  const isStun = url => url.startsWith('stun:');

  return [
    { urls: urls.filter(isStun) },
    {
      urls: urls.filter(url => !isStun(url)),
      username,
      credential: turnCredential(secret, username),
    },
  ].filter(server => server.urls.length > 0);
}
