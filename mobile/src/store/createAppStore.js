// The app's state and actions. Nothing here imports React or a native module, so it runs in Node.
import { CommandError, getLocalDate, timestampChangedFields } from '@tercet/engine';
import mapValues from 'lodash/mapValues.js';
import union from 'lodash/union.js';
import { createStore } from 'zustand/vanilla';

import { createApi } from '../api/createApi.js';
import { applyPlanOfferAnswer } from '../sync/mergePlan.js';
import { applyLocalChange, extendReplicaPlan } from '../sync/replica.js';
import * as commands from './commands.js';
import { createAccountManager, SIGNED_OUT_STATE } from './createAccountManager.js';
import { createIntegrations } from './integrations/index.js';
import { reportUnexpectedError } from './reportUnexpectedError.js';
import { subscribeToMinutes } from './subscribeToMinutes.js';

const COMMANDS = { ...commands };

/** Returns a zustand store. Its `status` is 'loading' until `actions.start()` has read storage. */
export function createAppStore(services) {
  const store = createStore(() => ({
    ...SIGNED_OUT_STATE,
    status: 'loading',
    today: getContext().today,
  }));
  const api = createApi({
    apiUrl: services.apiUrl,
    onUnauthorized: () => accountManager.expireAuthToken(),
  });
  const accountManager = createAccountManager({ store, api, services, getContext });
  const integrations = createIntegrations({ store, api, services });
  let unsubscribeFunctions = [];

  function getContext() {
    const now = new Date().toISOString();
    return { today: getLocalDate(now), now, createId: services.createId };
  }

  // Screens catch a command's error to show it, so an unexpected one is reported here.
  function previewCommand(commandName, input) {
    const replicaStore = accountManager.getReplicaStore();
    if (!replicaStore) throw new CommandError('signedOut', `${commandName} needs an open account`);
    try {
      return COMMANDS[commandName](replicaStore.getState().training, input, getContext());
    } catch (error) {
      reportUnexpectedError(services, error);
      throw error;
    }
  }

  function updateReplica(update) {
    accountManager.getReplicaStore()?.setState(update);
  }

  function runCommand(commandName, input) {
    const training = previewCommand(commandName, input);
    if (training === store.getState().training) return;
    updateReplica((replica) =>
      applyLocalChange(replica, timestampChangedFields(replica.training, training, getContext())),
    );
    accountManager.requestSync();
  }

  function updateSettings(changes) {
    updateReplica(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }

  function dismissNotice(noticeId) {
    const { dismissedNoticeIds } = store.getState().settings;
    updateSettings({ dismissedNoticeIds: union(dismissedNoticeIds, [noticeId]) });
  }

  // The plan is extended before the date changes, so no screen sees a date outside it.
  function refreshAndSync() {
    const context = getContext();
    updateReplica((replica) => extendReplicaPlan(replica, context));
    store.setState({ today: context.today });
    accountManager.requestSync();
  }

  function checkDate() {
    if (getContext().today !== store.getState().today) refreshAndSync();
  }

  async function startStore() {
    unsubscribeFunctions = [
      subscribeToMinutes(checkDate),
      services.subscribeToForeground(refreshAndSync),
      services.subscribeToReconnect(accountManager.requestSync),
    ];
    integrations.start();
    await accountManager.start();
    refreshAndSync();
  }

  async function stopStore() {
    for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe();
    integrations.stop();
    await accountManager.stop();
  }

  async function verifyCode(email, code) {
    const { token, accountId, profileExists } = await api.verifyCode(email, code);
    const account = { id: accountId, email: email.trim().toLowerCase() };
    await accountManager.signIn({ account, authToken: token, profileExists });
    accountManager.requestSync();
  }

  async function signOut() {
    await accountManager.signOut();
    accountManager.requestSync();
  }

  async function deleteAccount() {
    const { account } = store.getState();
    await api.deleteAccount();
    await accountManager.eraseAccount(account.id);
  }

  async function answerAccountChange(answer) {
    await accountManager.answerAccountChange(answer);
    accountManager.requestSync();
  }

  function answerPlanOffer(answer) {
    updateReplica((replica) => applyPlanOfferAnswer(replica, answer, getContext()));
    accountManager.requestSync();
  }

  async function retryStorage() {
    await accountManager.retryStorage();
    accountManager.requestSync();
  }

  async function restoreFromServer() {
    await accountManager.restoreFromServer();
    await accountManager.syncNow();
  }

  store.setState({
    actions: {
      ...mapValues(COMMANDS, (command, commandName) => (input) => runCommand(commandName, input)),
      ...integrations.actions,
      start: startStore,
      stop: stopStore,
      requestCode: api.requestCode,
      verifyCode,
      signOut,
      deleteAccount,
      removeLocalData: accountManager.eraseAccount,
      answerAccountChange,
      answerPlanOffer,
      syncNow: accountManager.syncNow,
      retryStorage,
      restoreFromServer,
      updateSettings,
      dismissNotice,
      getContext,
      previewCommand,
    },
  });
  return store;
}
