import { createUnauthorizedError } from '../errors.js';

/**
 * Runs operation in one transaction, during which no other request changes the account's data.
 * operation receives the repositories of that transaction.
 */
export function runWithAccountLock(repositories, accountId, operation) {
  return repositories.runInTransaction(async (transaction) => {
    const accountExists = await transaction.accounts.lockAccount(accountId);
    if (!accountExists) throw createUnauthorizedError();
    return operation(transaction);
  });
}
