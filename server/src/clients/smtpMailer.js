import { createTransport } from 'nodemailer';

// nodemailer's default timeouts are minutes long, and the app's request times out after 30 s.
const TIMEOUT_MS = 8000;

/** Returns a mailer with `sendMail({ to, subject, text })`. */
export function createSmtpMailer({ smtpUrl, from }) {
  const options = {
    url: smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  return createTransport(options, { from });
}
