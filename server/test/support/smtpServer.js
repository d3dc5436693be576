import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/**
 * Receives mail on loopback until the test ends. A message is accepted once beforeAccept resolves,
 * and refused when it rejects.
 */
export async function startSmtpServer(testContext, { beforeAccept } = {}) {
  const messages = [];

  async function receiveMessage(stream, { mailFrom, rcptTo }) {
    const source = await text(stream);
    await beforeAccept?.();
    messages.push({
      sender: mailFrom.address,
      recipients: rcptTo.map(({ address }) => address),
      code: source.match(/code is (\d+)/)[1],
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) =>
      receiveMessage(stream, session.envelope).then(callback, callback),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  testContext.after(() => new Promise((resolve) => smtpServer.close(resolve)));

  return { smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, messages };
}
