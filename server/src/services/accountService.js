import { runWithAccountLock } from './accountLock.js';

export function createAccountService({ repositories, stravaService }) {
  async function deleteAccount(accountId) {
    const connection = await runWithAccountLock(repositories, accountId, async (transaction) => {
      const deletedConnection = await transaction.strava.findConnection(accountId);
      await transaction.accounts.deleteAccount(accountId);
      return deletedConnection;
    });
    await stravaService.revokeConnection(accountId, connection);
  }

  return { deleteAccount };
}
