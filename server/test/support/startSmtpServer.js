import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Receives mail on loopback until the test `t` ends. `firstMail` resolves to the parsed message. */
export async function startSmtpServer(t, options) {
  const inbox = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      const mail = await simpleParser(stream);
      callback();
      inbox.emit('mail', mail);
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => new Promise((resolve) => smtpServer.close(resolve)));
  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    firstMail: once(inbox, 'mail').then(([mail]) => mail),
  };
}
