import { addMilliseconds } from '@tercet/engine';

import { HttpError } from '../errors.js';
import { enforceRateLimit, runWithinRateLimits } from '../rateLimits.js';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;
// A client that did not request a code may be the same phone on another network. It can use only
// the first attempts, so that it cannot use up the requester's.
const MAX_OTHER_CLIENT_ATTEMPT_COUNT = 2;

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

function createInvalidCodeError() {
  return new HttpError(401, 'invalidCode', 'code is wrong, used or expired');
}

function createAttemptsExhaustedError() {
  return new HttpError(401, 'codeAttemptsExhausted', 'code has no attempt left; request another');
}

export function createSignInService({
  repositories,
  rateLimiters,
  keyring,
  mailer,
  authTokenService,
  generateCode,
  getNow,
}) {
  const { accounts, profiles, signInCodes } = repositories;
  const { hashText } = keyring;

  function hashWithEmail(email, text) {
    return hashText(`${email} ${text}`);
  }

  // In both lists the client's counters come first, so that a request which they refuse is not
  // counted against the address.
  function listRequestCounters(email, clientId) {
    return [
      { limiter: rateLimiters.codeRequestsPerEmailAndClient, key: hashWithEmail(email, clientId) },
      { limiter: rateLimiters.codeRequestsPerEmail, key: hashText(email) },
    ];
  }

  function listGuessCounters(email, clientId) {
    const key = hashWithEmail(email, clientId);
    return [
      { limiter: rateLimiters.guessesPerEmailAndClient, key },
      { limiter: rateLimiters.dailyGuessesPerEmailAndClient, key },
      { limiter: rateLimiters.guessesPerEmail, key: hashText(email) },
      { limiter: rateLimiters.dailyGuessesPerEmail, key: hashText(email) },
    ];
  }

  async function sendCode(email, code) {
    try {
      await mailer.sendMail(createCodeMessage(email, code));
    } catch (cause) {
      const message = 'The SMTP server did not accept the message';
      throw new HttpError(502, 'mailFailed', message, { cause });
    }
  }

  async function requestCode({ email, clientId }) {
    const clientHash = hashText(clientId);
    await enforceRateLimit(rateLimiters.codeRequestsPerClient, clientHash);

    // The code is stored after delivery, so a failed resend leaves the previous code valid.
    const code = generateCode();
    await runWithinRateLimits(listRequestCounters(email, clientId), () => sendCode(email, code));
    const codeHash = hashWithEmail(email, code);
    const expiresAt = addMilliseconds(getNow(), CODE_LIFETIME_MIN * 60_000);
    await signInCodes.saveCode({ email, clientHash, codeHash, expiresAt });
  }

  /** Compares code with one stored code, so that further codes make a guess no likelier to match. */
  async function consumeCode({ email, code, clientId }) {
    const clientHash = hashText(clientId);
    const storedCode = await signInCodes.findCode({ email, clientHash, now: getNow() });
    if (!storedCode) throw createInvalidCodeError();

    const isRequester = storedCode.clientHash === clientHash;
    const maxAttemptCount = isRequester ? MAX_ATTEMPT_COUNT : MAX_OTHER_CLIENT_ATTEMPT_COUNT;
    if (storedCode.attemptCount >= maxAttemptCount) throw createAttemptsExhaustedError();

    // A guess is counted before the comparison, so concurrent guesses cannot exceed a limit.
    const counters = listGuessCounters(email, clientId);
    for (const { limiter, key } of counters) await enforceRateLimit(limiter, key);
    const attemptCount = await signInCodes.countAttempt(storedCode, maxAttemptCount);
    if (attemptCount === undefined) throw createAttemptsExhaustedError();

    const codeHash = hashWithEmail(email, code);
    if (codeHash !== storedCode.codeHash) {
      throw attemptCount < maxAttemptCount
        ? createInvalidCodeError()
        : createAttemptsExhaustedError();
    }
    const deletedCodeHashes = await signInCodes.deleteCodes(email);
    if (!deletedCodeHashes.includes(codeHash)) throw createInvalidCodeError();
    for (const { limiter, key } of counters) await limiter.delete(key);
  }

  async function verifyCode({ email, code, clientId }) {
    await enforceRateLimit(rateLimiters.verificationsPerClient, hashText(clientId));
    await consumeCode({ email, code, clientId });

    const accountId = await accounts.upsertAccount(email);
    const token = await authTokenService.issueToken(accountId);
    return { token, accountId, profileExists: Boolean(await profiles.findProfile(accountId)) };
  }

  return { requestCode, verifyCode };
}
