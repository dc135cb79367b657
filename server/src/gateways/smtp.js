import { SECOND } from '@nogoya/rules';
import nodemailer from 'nodemailer';
import { GatewayError } from './GatewayError.js';

const TIMEOUT_MS = 8 * SECOND;

export function createSmtp({ url, from }) {
  // Nodemailer reads its options from the address alone when it is given one.
  const address = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    address.searchParams.set(option, TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(address.href);

  return {
    check: () => transport.verify(),

    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { address: to }, subject, text }).catch(cause => {
        throw new GatewayError(`smtp_${cause.responseCode ?? cause.code}`, {
          final: cause.responseCode >= 500,
          cause,
        });
      });
    },
  };
}
