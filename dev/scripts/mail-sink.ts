import type { Server } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server that prints each message and delivers none. */
export function createMailSink(): Server {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject, text }) => {
        console.log(`\nMail to ${recipients}: ${subject}\n${text}`);
        callback();
      }, callback);
    },
  }).server;
}
