// Decides which account is open: launch, sign-in, sign-out, deletion and recovery.
import { Mutex } from 'async-mutex';
import omit from 'lodash/omit.js';

import { createRetryingTask } from '../sync/createRetryingTask.js';
import { createReplica } from '../sync/replica.js';
import { openAccount } from './openAccount.js';
import { reportUnexpectedError } from './reportUnexpectedError.js';
import { createCredentialStorage } from './storage/createCredentialStorage.js';
import { recoverAccountKey, recoverReplica } from './storage/recoverStorage.js';
import {
  findPreviousAccount,
  listStoredAccounts,
  registerAccount,
  removeStoredAccount,
  resolvePreviousAccount,
} from './storage/storedAccounts.js';
import { StorageError } from './storage/storedValues.js';

export const SIGNED_OUT_STATE = {
  status: 'signedOut',
  account: null,
  isAuthExpired: false,
  // `{ id, email }` of each account that has data on this phone. Filled while signed out.
  storedAccounts: [],
  // With the status `accountChanged`: the result of findPreviousAccount.
  previousAccount: null,
  // With the status `planOffered`: another phone's `{ profile, race, plan }`.
  offeredPlan: null,
  training: null,
  settings: createReplica().settings,
  sync: {
    lastSyncedAt: null,
    pendingCount: 0,
    isSyncing: false,
    errorCode: null,
    refusedRecords: [],
  },
  hasStorageError: false,
};

export function createAccountManager(dependencies) {
  const { store, api, services } = dependencies;
  const credentialStorage = createCredentialStorage(services);
  const mutex = new Mutex();
  const reportError = (error) => reportUnexpectedError(services, error);
  let openedAccount = null;
  let revocationTask = null;

  // A transition makes no request, so its failure is shown as a StorageError.
  function runTransition(transition) {
    return mutex.runExclusive(transition).catch((error) => {
      reportError(error);
      throw new StorageError(error.message);
    });
  }

  async function publishStoredAccounts() {
    store.setState({ storedAccounts: await listStoredAccounts(services.storage) });
  }

  async function loadAccount({ profileExists } = {}) {
    try {
      const { account, authToken } = await credentialStorage.readCredentials();
      if (!account) {
        store.setState(SIGNED_OUT_STATE);
        return await publishStoredAccounts();
      }
      store.setState({ account, isAuthExpired: !authToken });
      const previousAccount = await findPreviousAccount(services, account);
      if (previousAccount) return store.setState({ status: 'accountChanged', previousAccount });
      api.setAuthToken(authToken);
      openedAccount = await openAccount(dependencies, { accountId: account.id, profileExists });
    } catch (error) {
      reportError(error);
      return store.setState({ status: 'unreadable' });
    }
    // Last, because a subscriber of the store may call an action at once.
    openedAccount.publishReplica();
  }

  async function closeAccount() {
    const closingAccount = openedAccount;
    openedAccount = null;
    api.setAuthToken(null);
    await closingAccount?.close();
  }

  async function startManager() {
    revocationTask = createRetryingTask(
      () => credentialStorage.revokeDiscardedTokens(api),
      reportError,
    );
    await loadAccount();
  }

  async function stopManager() {
    revocationTask?.stopAttempts();
    await openedAccount?.writeTask.forceAttempt();
    await closeAccount();
  }

  async function signIn({ account, authToken, profileExists }) {
    const previousAccount = store.getState().account;
    if (previousAccount && previousAccount.id !== account.id) await signOut();
    await registerAccount(services.storage, account);
    await credentialStorage.saveCredentials({ account, authToken });
    if (!openedAccount) return loadAccount({ profileExists });
    // The account is already open: only its token had expired.
    api.setAuthToken(authToken);
    store.setState({ isAuthExpired: false });
  }

  async function signOut() {
    if (openedAccount && !(await openedAccount.writeTask.forceAttempt())) {
      throw new StorageError('The open account has changes that could not be written');
    }
    await credentialStorage.removeCredentials();
    await closeAccount();
    store.setState(SIGNED_OUT_STATE);
    await publishStoredAccounts();
  }

  /** Signs out, and removes the data of accountId from this phone. */
  async function eraseAccount(accountId) {
    await closeAccount();
    store.setState(omit(SIGNED_OUT_STATE, 'storedAccounts'));
    await removeStoredAccount(services, accountId);
    await credentialStorage.removeCredentials();
    await publishStoredAccounts();
  }

  async function answerAccountChange({ isKept }) {
    const { status, account, previousAccount } = store.getState();
    if (status !== 'accountChanged') return;
    const ids = { accountId: account.id, previousId: previousAccount.id };
    await resolvePreviousAccount(services, { ...ids, isKept });
    await loadAccount();
  }

  async function retryStorage() {
    if (store.getState().status === 'unreadable') await loadAccount();
    await openedAccount?.writeTask.forceAttempt();
  }

  async function restoreFromServer() {
    const { status, account } = store.getState();
    if (status !== 'unreadable') return;
    await (account ? recoverReplica(services, account.id) : recoverAccountKey(services));
    await loadAccount();
  }

  function expireAuthToken() {
    store.setState({ isAuthExpired: true });
    credentialStorage.removeAuthToken();
  }

  /** Syncs, unless the last Retry-After has not passed. */
  function requestSync() {
    return Promise.all([
      revocationTask?.requestAttempt(),
      openedAccount?.syncTask.requestAttempt(),
    ]);
  }

  function syncNow() {
    return Promise.all([revocationTask?.forceAttempt(), openedAccount?.syncTask.forceAttempt()]);
  }

  return {
    start: () => runTransition(startManager),
    stop: () => runTransition(stopManager),
    signIn: (credentials) => runTransition(() => signIn(credentials)),
    signOut: () => runTransition(signOut),
    eraseAccount: (accountId) => runTransition(() => eraseAccount(accountId)),
    answerAccountChange: (answer) => runTransition(() => answerAccountChange(answer)),
    retryStorage: () => runTransition(retryStorage),
    restoreFromServer: () => runTransition(restoreFromServer),
    expireAuthToken,
    getReplicaStore: () => openedAccount?.replicaStore,
    requestSync,
    syncNow,
  };
}
