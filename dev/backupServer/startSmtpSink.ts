import {text} from 'node:stream/consumers';

import {SMTPServer} from 'smtp-server';

import {LOOPBACK_HOST, listenOnPort} from './listenOnPort';
import {createMailbox, type CodeListener, type Mailbox} from './mailbox';

export interface SmtpSink extends Pick<Mailbox, 'getLatestCode'> {
  url: string;
  /** The source of each received message, headers included. */
  messages: string[];
  /** While set, recipients are refused with a reply that quotes their address. */
  setRejecting(isRejecting: boolean): void;
  stop(): Promise<void>;
}

/** Starts an SMTP listener on loopback that delivers nothing and records the mailed codes. */
export async function startSmtpSink(onCode?: CodeListener): Promise<SmtpSink> {
  const mailbox = createMailbox(onCode);
  const messages: string[] = [];
  let isRejecting = false;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({address}, _session, callback) {
      callback(isRejecting ? new Error(`${address} is refused`) : undefined);
    },
    onData(stream, {envelope}, callback) {
      text(stream).then(message => {
        messages.push(message);
        const code = message.match(/code is (\d+)/)?.[1];
        if (code) {
          envelope.rcptTo.forEach(({address}) =>
            mailbox.receiveCode(address, code),
          );
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const port = await listenOnPort(smtpServer.server);

  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    messages,
    getLatestCode: mailbox.getLatestCode,
    setRejecting(value) {
      isRejecting = value;
    },
    stop: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
