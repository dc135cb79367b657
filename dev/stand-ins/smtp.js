import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that files what it receives in the dev inbox. */
export async function startSmtp(deliver) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      done(address.endsWith('.invalid') ? new Error('No such mailbox') : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(({ subject, text }) =>
          deliver({ channel: 'email', to: envelope.rcptTo[0].address, subject, text: text.trim() }),
        )
        .then(() => done(), done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Nogoya <nogoya@example.ci>',
    },
    close: () => new Promise(closed => smtp.close(closed)),
  };
}
