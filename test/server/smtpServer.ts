import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { CapturingMailer } from './CapturingMailer';

/** A real SMTP server on loopback that delivers into `inbox`. */
export async function startSmtpServer(inbox: CapturingMailer, port = 0) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          inbox.send({
            to: envelope.rcptTo.map(({ address }) => address).join(),
            subject,
            text,
          }),
        )
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
