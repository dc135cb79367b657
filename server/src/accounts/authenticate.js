import { signedOut } from '../platform/refusals.js';
import { findCredentialHolder, isCredential } from './credentials.js';
import { findSessionHolder } from './sessions.js';

/** Gives the caller behind a bearer token: `{ role, id, sessionId, expiresAt? }`. */
export async function authenticate(ctx, token) {
  const find = isCredential(token) ? findCredentialHolder : findSessionHolder;
  const caller = await find(ctx, token);
  if (!caller) throw signedOut();
  return caller;
}
