// Connects Strava through the API and imports its activities. The server owns the connection, and
// `settings.strava` is this phone's cached copy of it:
// `{ status, connectedAt?, readAt?, nextReadAt?, failure?: { code, status } }`.
import { addMilliseconds } from '@tercet/engine';
import { Mutex } from 'async-mutex';
import pick from 'lodash/pick.js';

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

  const getActions = () => store.getState().actions;
  const getNow = () => getActions().getContext().now;
  const getConnection = () => selectStravaConnection(store.getState());
  const cancelRetry = () => clearTimeout(retryTimer);

  function updateConnection(changes) {
    getActions().updateSettings({ strava: { ...getConnection(), ...changes } });
  }

  function applyStatus(status) {
    const { status: previousStatus, connectedAt } = getConnection();
    if (status === previousStatus) return;
    if (status === 'disconnected') {
      getActions().removeSourceActivities({ source: 'strava' });
      // A later connection then reads from connectedAt, which restores the removed activities.
      updateConnection({ readAt: null });
    }
    if (status === 'connected' && !connectedAt) updateConnection({ connectedAt: getNow() });
    updateConnection({ status, nextReadAt: null, failure: null });
  }

  async function readActivities(accountId) {
    const now = getNow();
    const { activities } = await api.listStravaActivities(getReadWindowStart(getConnection(), now));
    // Another phone may have imported, deleted or erased some of them.
    await getActions().syncNow();
    if (getActiveAccountId() !== accountId) return;

    getActions().importActivities(activities);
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
    updateConnection({ failure, nextReadAt: addMilliseconds(getNow(), retryDelayMs) });
    cancelRetry();
    retryTimer = setTimeout(() => refreshConnection(() => true), retryDelayMs);
  }

  /** Updates the status, and reads activities if `isReadDue(connection, now)`. Never rejects. */
  function refreshConnection(isReadDue) {
    const shouldRead = () =>
      getConnection().status === 'connected' && isReadDue(getConnection(), getNow());
    return mutex.runExclusive(async () => {
      const accountId = getActiveAccountId();
      if (!accountId || store.getState().isAuthExpired) return;
      try {
        applyStatus(parseStatus(await api.getStravaStatus()));
        if (shouldRead()) await readActivities(accountId);
      } catch (error) {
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

  async function connectStrava() {
    try {
      const { authorizationUrl } = await api.createStravaAuthorization();
      const authorization = parseAuthorization(await services.openAuthSession(authorizationUrl));
      if (!authorization) return;
      await mutex.runExclusive(async () => {
        await api.createStravaConnection(authorization);
        applyStatus('connected');
      });
    } catch (error) {
      if (error.code === 'stravaUnavailable') return applyStatus('unavailable');
      throw error;
    }
    await refreshStrava();
  }

  function disconnectStrava() {
    return mutex.runExclusive(async () => {
      await api.deleteStravaConnection();
      applyStatus('disconnected');
    });
  }

  return {
    refreshIfDue,
    cancelRetry,
    actions: { connectStrava, disconnectStrava, refreshStrava },
  };
}
