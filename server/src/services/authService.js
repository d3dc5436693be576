import { addMilliseconds } from '@tercet/engine';
import DataLoader from 'dataloader';

import { HttpError } from '../errors.js';
import { enforceRateLimit } from '../rateLimits.js';
import { generateToken } from '../secrets.js';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const TOKEN_LIFETIME_MS = 30 * 24 * 3600 * 1000;

function createCodeMessage(email, code) {
  return {
    to: email,
    subject: `${code} is your Tercet sign-in code`,
    text: [
      `Your Tercet sign-in code is ${code}.`,
      `It works once, for the next ${CODE_LIFETIME_MIN} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function createAuthService({
  repositories,
  rateLimiters,
  keyring,
  mailer,
  generateCode,
  getNow,
}) {
  const { accounts, authTokens, profiles, signInCodes } = repositories;
  const { hashText } = keyring;
  const emailAttemptLimiters = [
    rateLimiters.verificationsPerEmail,
    rateLimiters.dailyVerificationsPerEmail,
  ];

  // Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a
  // revoked token fails at once.
  const accountIdLoader = new DataLoader(
    (tokenHashes) => authTokens.findAccountIds({ tokenHashes, now: getNow() }),
    { cache: false, batchScheduleFn: setImmediate },
  );

  function hashCode(email, code) {
    return hashText(`${email} ${code}`);
  }

  async function requestCode({ email, clientId }) {
    await enforceRateLimit(rateLimiters.codeRequestsPerClient, hashText(clientId));
    await enforceRateLimit(rateLimiters.codeRequestsPerEmail, hashText(email));

    // The code is stored after delivery, so a failed resend leaves the previous code valid.
    const code = generateCode();
    try {
      await mailer.sendMail(createCodeMessage(email, code));
    } catch (cause) {
      throw new HttpError(502, 'mailFailed', 'The SMTP server did not accept the message', {
        cause,
      });
    }
    const expiresAt = addMilliseconds(getNow(), CODE_LIFETIME_MIN * 60_000);
    await signInCodes.saveCode({ email, codeHash: hashCode(email, code), expiresAt });
  }

  // An attempt is counted before the comparison, so concurrent guesses cannot exceed a limit.
  async function consumeCode(email, code) {
    const emailHash = hashText(email);
    for (const limiter of emailAttemptLimiters) await enforceRateLimit(limiter, emailHash);

    const attemptCount = await signInCodes.countAttempt({ email, now: getNow() });
    const isAccepted =
      attemptCount !== undefined &&
      attemptCount <= MAX_ATTEMPTS_PER_CODE &&
      (await signInCodes.deleteCode({ email, codeHash: hashCode(email, code) }));
    if (!isAccepted) throw new HttpError(401, 'invalidCode', 'code is wrong, used or expired');

    for (const limiter of emailAttemptLimiters) await limiter.delete(emailHash);
  }

  async function verifyCode({ email, code, clientId }) {
    await enforceRateLimit(rateLimiters.verificationsPerClient, hashText(clientId));
    await consumeCode(email, code);

    const accountId = await accounts.upsertAccount(email);
    const token = generateToken();
    const expiresAt = addMilliseconds(getNow(), TOKEN_LIFETIME_MS);
    await authTokens.saveToken({ accountId, tokenHash: hashText(token), expiresAt });
    return { token, accountId, profileExists: Boolean(await profiles.findProfile(accountId)) };
  }

  function findAccountId(authToken) {
    return accountIdLoader.load(hashText(authToken));
  }

  function revokeToken(authToken) {
    return authTokens.deleteToken(hashText(authToken));
  }

  return { requestCode, verifyCode, findAccountId, revokeToken };
}
