import { once } from 'node:events';
import { noop } from 'es-toolkit/function';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on a free loopback port. `messages` holds what it has accepted. After
 * `setUnresponsive(true)` it sends no greeting, so that a client times out.
 */
export async function startTestMailbox() {
  const messages = [];
  let isUnresponsive = false;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onConnect(session, acceptConnection) {
      if (!isUnresponsive) acceptConnection();
    },
    async onData(stream, session, acceptMessage) {
      messages.push(await simpleParser(stream));
      acceptMessage();
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', noop);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    setUnresponsive(value) {
      isUnresponsive = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
