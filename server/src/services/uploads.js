import { HttpError } from '../errors.js';
import { runWithAccountLock } from './accountLock.js';

export const MAX_STORED_BYTE_COUNT = 200 * 1024 ** 2;

function checkUpload({ revisionId, storedByteCount }, { replacesRevisionId = revisionId }) {
  if (replacesRevisionId !== revisionId) {
    const message = `replacesRevisionId must be ${revisionId}, received ${replacesRevisionId}`;
    throw new HttpError(409, 'staleRevision', message);
  }
  if (storedByteCount >= MAX_STORED_BYTE_COUNT) {
    const message = `The account has reached its limit of ${MAX_STORED_BYTE_COUNT} bytes`;
    throw new HttpError(403, 'storageLimitReached', message);
  }
}

/** Runs operation under the account's lock, unless revision is stale or the account is full. */
export function runUpload(repositories, accountId, revision, operation) {
  return runWithAccountLock(repositories, accountId, (transaction, account) => {
    checkUpload(account, revision);
    return operation(transaction);
  });
}
