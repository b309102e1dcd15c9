import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  id: number;
  recipients: string[];
  subject: string;
  text: string;
}

export interface MailCatcher {
  smtpPort: number;
  /** Newest first. */
  messages: CaughtMessage[];
  stop(): Promise<void>;
}

/** Accepts all mail on the loopback interface and delivers none. `smtpPort` 0 takes a free port. */
export async function startMailCatcher(smtpPort: number): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, onStored) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        messages.unshift({ id: messages.length, recipients, subject, text });
        onStored();
      }, onStored);
    },
  });
  const listener = smtpServer.listen(smtpPort, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpPort: (listener.address() as AddressInfo).port,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

function formatInbox(messages: CaughtMessage[]): string {
  const entries = messages.map(
    ({ recipients, subject, text }) =>
      `To: ${recipients.join(', ')}\nSubject: ${subject}\n\n${text}`,
  );
  return entries.join(`\n${'-'.repeat(72)}\n`) || 'No email yet.';
}

/** Serves `messages` as text at `/`, and as JSON at `/messages` for the dev panel at `panelOrigin`. */
export function serveInbox(messages: CaughtMessage[], port: number, panelOrigin: string): void {
  createServer((request, response) => {
    const isJson = request.url === '/messages';
    response.writeHead(200, {
      'Content-Type': isJson ? 'application/json' : 'text/plain; charset=utf-8',
      'Access-Control-Allow-Origin': panelOrigin,
    });
    response.end(isJson ? JSON.stringify(messages) : formatInbox(messages));
  }).listen(port, 'localhost');
}
