// Connects Strava through the API and imports its activities. The server owns the connection, and
// `settings.strava` is this phone's cached copy of it:
// `{ status, readAt?, nextReadAt?, failure?: { code, status, count? }, authorization? }`.
// `authorization` is the `{ state, error? }` of the last redirect.
import { addMilliseconds } from '@tercet/engine';
import { Mutex } from 'async-mutex';
import pick from 'lodash/pick.js';

import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { getReadWindowStart } from './readWindow.js';

// All athletes share one Strava rate limit, which resets every quarter of an hour.
const AUTOMATIC_READ_INTERVAL_MS = 15 * 60_000;
const DEFAULT_RETRY_AFTER_SEC = 300;
const INITIAL_CONNECTION = { status: 'disconnected' };

/** Its `status` is 'disconnected', 'connected', 'needsReconnect' or 'unavailable'. */
export function selectStravaConnection({ settings }) {
  return settings.strava ?? INITIAL_CONNECTION;
}

function parseStatus({ isAvailable, isConnected, needsReconnect }) {
  if (!isAvailable) return 'unavailable';
  if (needsReconnect) return 'needsReconnect';
  return isConnected ? 'connected' : 'disconnected';
}

function isAutomaticReadDue({ nextReadAt }, now) {
  return !nextReadAt || nextReadAt <= now;
}

// A request that Strava refuses with 429 still counts against its daily limit.
function isRequestedReadDue(connection, now) {
  return connection.failure?.status !== 429 || isAutomaticReadDue(connection, now);
}

/** Returns null when the athlete closed Strava's page or refused access on it. */
function parseAuthorization(redirectUrl) {
  const parameters = redirectUrl ? Object.fromEntries(new URL(redirectUrl).searchParams) : {};
  const { code, scope = '', state = '' } = parameters;
  return code ? { code, scope, state } : null;
}

export function createStravaIntegration({ store, api, services, getActiveAccountId }) {
  // Keeps the reply of an earlier request from undoing a connect or a disconnect.
  const mutex = new Mutex();
  let retryTimer;
  // A redirect that launches the app arrives before the account is open.
  let pendingAuthorization = null;

  const getActions = () => store.getState().actions;
  const getNow = () => getActions().getContext().now;
  const getConnection = () => selectStravaConnection(store.getState());
  const cancelRetry = () => clearTimeout(retryTimer);

  function updateConnection(changes) {
    getActions().updateSettings({ strava: { ...getConnection(), ...changes } });
  }

  function clearAuthorizationError() {
    updateConnection({ authorization: pick(getConnection().authorization, 'state') });
  }

  function applyStatus(status) {
    if (status === getConnection().status) return;
    // A later connection then reads the whole plan, which restores the erased activities.
    if (status === 'disconnected') updateConnection({ readAt: null });
    if (status === 'connected') clearAuthorizationError();
    updateConnection({ status, nextReadAt: null, failure: null });
  }

  /**
   * The server lacks a known connection after another phone's disconnect or a database restore. A
   * sync then pulls the erased activities, or uploads them again, which gives 'needsReconnect'.
   */
  async function fetchStatus() {
    const status = parseStatus(await api.getStravaStatus());
    if (status !== 'disconnected' || status === getConnection().status) return status;
    await getActions().syncNow();
    return parseStatus(await api.getStravaStatus());
  }

  async function readActivities(accountId) {
    const now = getNow();
    const { plan } = store.getState().training;
    const since = getReadWindowStart({ readAt: getConnection().readAt, plan, now });
    const { activities } = await api.listStravaActivities(since);
    // Another phone may have imported, deleted or erased some of them.
    await getActions().syncNow();
    if (getActiveAccountId() !== accountId) return;

    getActions().importSourceActivities({ source: 'strava', activities });
    const nextReadAt = addMilliseconds(now, AUTOMATIC_READ_INTERVAL_MS);
    updateConnection({ readAt: now, nextReadAt, failure: null });
    cancelRetry();
  }

  function handleReadFailure(error) {
    if (error.code === 'stravaNotConnected') return applyStatus('needsReconnect');
    // Tercet's own token has expired, which is no failure of Strava. The next sign-in reads again.
    if (error.status === 401) return;
    const failure = pick(error, 'code', 'status');
    // With no network, the next reconnect or return to the foreground retries.
    if (error.code === 'offline') return updateConnection({ failure, nextReadAt: null });

    const retryDelayMs = (error.retryAfterSec ?? DEFAULT_RETRY_AFTER_SEC) * 1000;
    const count = (getConnection().failure?.count ?? 0) + 1;
    updateConnection({
      failure: { ...failure, count },
      nextReadAt: addMilliseconds(getNow(), retryDelayMs),
    });
    cancelRetry();
    retryTimer = setTimeout(() => refreshConnection(() => true), retryDelayMs);
  }

  /** The session and the app-wide listener can both deliver a redirect, and its code works once. */
  async function submitPendingAuthorization() {
    const authorization = pendingAuthorization;
    pendingAuthorization = null;
    if (!authorization || authorization.state === getConnection().authorization?.state) return;
    const { state } = authorization;
    updateConnection({ authorization: { state } });
    try {
      await api.createStravaConnection(authorization);
      applyStatus('connected');
    } catch (error) {
      reportUnexpectedError(services, error);
      if (getConnection().status === 'connected') return;
      updateConnection({ authorization: { state, error: pick(error, 'code', 'retryAfterSec') } });
    }
  }

  /** Updates the status, and reads activities if `isReadDue(connection, now)`. Never rejects. */
  function refreshConnection(isReadDue) {
    const shouldRead = () =>
      getConnection().status === 'connected' && isReadDue(getConnection(), getNow());
    return mutex.runExclusive(async () => {
      const accountId = getActiveAccountId();
      if (!accountId || store.getState().isAuthExpired) return;
      try {
        await submitPendingAuthorization();
        const status = await fetchStatus();
        if (getActiveAccountId() !== accountId) return;
        applyStatus(status);
        if (shouldRead()) await readActivities(accountId);
      } catch (error) {
        reportUnexpectedError(services, error);
        if (getActiveAccountId() === accountId && shouldRead()) handleReadFailure(error);
      }
    });
  }

  function refreshStrava() {
    return refreshConnection(isRequestedReadDue);
  }

  // Launch, foreground and reconnect often come together, and one refresh serves them all.
  async function refreshIfDue() {
    if (!mutex.isLocked()) await refreshConnection(isAutomaticReadDue);
  }

  async function handleRedirect(redirectUrl) {
    const authorization = parseAuthorization(redirectUrl);
    if (!authorization) return;
    pendingAuthorization = authorization;
    await refreshConnection(isAutomaticReadDue);
  }

  async function connectStrava() {
    clearAuthorizationError();
    try {
      const { authorizationUrl } = await api.createStravaAuthorization();
      await handleRedirect(await services.openAuthSession(authorizationUrl));
    } catch (error) {
      if (error.code !== 'stravaUnavailable') throw error;
      applyStatus('unavailable');
    }
  }

  function disconnectStrava() {
    return mutex.runExclusive(async () => {
      await api.deleteStravaConnection();
      getActions().removeSourceActivities({ source: 'strava' });
      applyStatus('disconnected');
    });
  }

  return {
    refreshIfDue,
    handleRedirect,
    cancelRetry,
    actions: { connectStrava, disconnectStrava, refreshStrava },
  };
}
