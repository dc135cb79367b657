import { createHmac } from 'node:crypto';

/** coturn's `use-auth-secret` scheme. */
export const turnCredential = (secret, username) =>
  createHmac('sha1', secret).update(username).digest('base64');
