import { createUnauthorizedError } from '../errors.js';

/**
 * Runs operation in one transaction, during which no other request changes the account's data.
 * operation receives the repositories of that transaction and the result of lockAccount.
 */
export function runWithAccountLock(repositories, accountId, operation) {
  return repositories.runInTransaction(async (transaction) => {
    const account = await transaction.accounts.lockAccount(accountId);
    if (!account) throw createUnauthorizedError();
    return operation(transaction, account);
  });
}
