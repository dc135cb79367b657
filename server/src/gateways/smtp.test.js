import { startSmtp } from '@nogoya/dev/stand-ins/smtp.js';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtp } from './smtp.js';

it.each(['', '?ignoreTLS=true', '?requireTLS=false&opportunisticTLS=true'])(
  'sends nothing to another machine without TLS: smtp://host%s',
  async options => {
    const deliver = vi.fn();
    const { env, close } = await startSmtp(deliver);
    onTestFinished(close);
    // This reaches the stand-in too, under a name that is not the machine's own.
    const url = env.SMTP_URL.replace('127.0.0.1', '0.0.0.0') + options;
    const sending = createSmtp({ url, from: env.MAIL_FROM }).send({
      to: 'awa@example.ci',
      text: '1',
    });
    await expect(sending).rejects.toMatchObject({ cause: { code: 'ETLS' } });
    expect(deliver).not.toHaveBeenCalled();
  },
);
