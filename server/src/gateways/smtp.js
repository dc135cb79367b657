import { SECOND } from '@nogoya/rules';
import nodemailer from 'nodemailer';
import { GatewayError } from './GatewayError.js';

// The first ends sooner, so that silence on the socket means a session that had begun.
const TIMEOUTS = { connectionTimeout: 7 * SECOND, socketTimeout: 8 * SECOND };
const ONLY_WITH_TLS = { requireTLS: true, ignoreTLS: false, opportunisticTLS: false };
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtp({ url, from }) {
  // Nodemailer reads its options from the address alone when it is given one.
  const address = new URL(url);
  const options = { ...TIMEOUTS, ...(!THIS_MACHINE.includes(address.hostname) && ONLY_WITH_TLS) };
  for (const option of Object.entries(options)) address.searchParams.set(...option);
  const transport = nodemailer.createTransport(address.href);

  return {
    check: () => transport.verify(),

    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { address: to }, subject, text }).catch(cause => {
        throw new GatewayError(`smtp_${cause.responseCode ?? cause.code}`, {
          final: cause.responseCode >= 500,
          mayHaveGone: cause.timeoutType === 'SOCKET_TIMEOUT',
          cause,
        });
      });
    },
  };
}
