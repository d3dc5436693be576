import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSmtpMailer } from '../src/clients/smtpMailer.js';
import { generateCode } from '../src/secrets.js';
import { createTestEmail, summarizeError } from './support/apiClient.js';
import { startSmtpServer } from './support/smtpServer.js';
import { setUpDatabase, startTestServer } from './support/testServer.js';

const database = await setUpDatabase();

async function startServerWithSmtp(t, smtpOptions) {
  const { smtpUrl, messages } = await startSmtpServer(t, smtpOptions);
  const mailer = createSmtpMailer({ smtpUrl, from: 'Tercet <sign-in@example.com>' });
  const server = await startTestServer(t, database, { mailer, generateCode });
  return { server, messages, email: createTestEmail() };
}

function refuseMessage() {
  throw new Error('Mailbox unavailable');
}

test('the code that arrives over SMTP signs in', async (t) => {
  const { server, messages, email } = await startServerWithSmtp(t);
  await server.requestCode(email).expect(204);

  await server.verifyCode(email, messages[0].code).expect(200);
});

test('the message goes from the configured sender to the requested address alone', async (t) => {
  const { server, messages } = await startServerWithSmtp(t);

  await server.requestCode("O'Brien+tri@example.com").expect(204);

  assert.equal(messages[0].sender, 'sign-in@example.com');
  assert.deepEqual(messages[0].recipients, ["o'brien+tri@example.com"]);
});

test('a message that the SMTP server refuses returns 502', async (t) => {
  const { server, email } = await startServerWithSmtp(t, { beforeAccept: refuseMessage });

  assert.equal(summarizeError(await server.requestCode(email)), '502 mailFailed');
});

test('a failed resend leaves the delivered code valid', async (t) => {
  const beforeAccept = t.mock.fn();
  const { server, messages, email } = await startServerWithSmtp(t, { beforeAccept });
  await server.requestCode(email).expect(204);
  beforeAccept.mock.mockImplementation(refuseMessage);
  await server.requestCode(email).expect(502);

  await server.verifyCode(email, messages[0].code).expect(200);
});
