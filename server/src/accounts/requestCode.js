import { readAddress } from '@nogoya/rules';
import { fields, text } from '../platform/input/shapes.js';
import { CODE_SENT, sendCode } from './codes.js';

export default {
  method: 'POST',
  url: '/auth/code',
  summary: 'Sends a 6-digit sign-in code by SMS or e-mail',
  access: ['public'],
  body: fields({ to: text }),
  response: CODE_SENT,
  handle: (ctx, { body }) => sendCode(ctx, readAddress(body.to)),
};
