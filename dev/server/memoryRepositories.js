// The server's repositories without a database. server/src/repositories documents each function,
// and dev/test/repositories.test.js runs the same contract tests on both implementations.
import { randomUUID } from 'node:crypto';

import maxBy from 'lodash/maxBy.js';
import noop from 'lodash/noop.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';

function deleteEntries(map, predicate) {
  for (const [key, value] of map) {
    if (predicate(value)) map.delete(key);
  }
}

function isNewer(entity, storedEntity) {
  return !storedEntity || entity.updatedAt > storedEntity.updatedAt;
}

function addRevision(account, revisionId) {
  account.revisionId = revisionId;
  account.revisionIds.add(revisionId);
}

function createAccountRepository({ accounts, authTokens, signInCodes }) {
  return {
    async upsertAccount(email) {
      const storedAccount = [...accounts.values()].find((account) => account.email === email);
      if (storedAccount) return storedAccount.id;
      const id = randomUUID();
      const account = {
        id,
        email,
        changes: new Map(),
        lastChangeNumber: 0,
        revisionIds: new Set(),
      };
      addRevision(account, randomUUID());
      accounts.set(id, account);
      return id;
    },
    async lockAccount(accountId) {
      if (!accounts.has(accountId)) return undefined;
      const { revisionId, lastChangeNumber } = accounts.get(accountId);
      // Only PostgreSQL measures what an account stores.
      return { revisionId, lastChangeNumber, storedByteCount: 0 };
    },
    async deleteAccount(accountId) {
      deleteEntries(signInCodes, (code) => code.email === accounts.get(accountId)?.email);
      deleteEntries(authTokens, (token) => token.accountId === accountId);
      accounts.delete(accountId);
    },
  };
}

function createRevisionRepository({ accounts }) {
  return {
    async addRevision(accountId, revisionId) {
      addRevision(accounts.get(accountId), revisionId);
    },
    async hasRevision(accountId, revisionId) {
      return accounts.get(accountId).revisionIds.has(revisionId);
    },
  };
}

function createAuthTokenRepository({ authTokens }) {
  return {
    async saveToken({ accountId, tokenHash, expiresAt }) {
      authTokens.set(tokenHash, { accountId, expiresAt });
    },
    async findTokens({ tokenHashes, now }) {
      const tokens = tokenHashes.map((tokenHash) => authTokens.get(tokenHash));
      return tokens.map((token) => (token?.expiresAt > now ? token : undefined));
    },
    async renewToken({ tokenHash, expiresAt }) {
      if (authTokens.has(tokenHash)) authTokens.get(tokenHash).expiresAt = expiresAt;
    },
    async deleteToken(tokenHash) {
      authTokens.delete(tokenHash);
    },
  };
}

function createSignInCodeRepository({ signInCodes }) {
  return {
    async saveCode(code) {
      signInCodes.set(`${code.email} ${code.clientHash}`, { ...code, attemptCount: 0 });
    },
    async findCode({ email, clientHash, now }) {
      const codes = [...signInCodes.values()].filter(
        (code) => code.email === email && code.expiresAt > now,
      );
      const storedCode =
        codes.find((code) => code.clientHash === clientHash) ?? maxBy(codes, 'expiresAt');
      return storedCode && omit(storedCode, 'expiresAt');
    },
    async countAttempt({ email, clientHash, codeHash }, maxAttemptCount) {
      const code = signInCodes.get(`${email} ${clientHash}`);
      if (code?.codeHash !== codeHash || code.attemptCount >= maxAttemptCount) return undefined;
      code.attemptCount += 1;
      return code.attemptCount;
    },
    async deleteCodes(email) {
      const codes = [...signInCodes.values()].filter((code) => code.email === email);
      deleteEntries(signInCodes, (code) => codes.includes(code));
      return codes.map((code) => code.codeHash);
    },
  };
}

function createMaintenanceRepository({ accounts, authTokens, signInCodes }) {
  return {
    async checkConnection() {},
    async deleteExpiredRows(now) {
      const isExpired = (entry) => entry?.expiresAt <= now;
      deleteEntries(authTokens, isExpired);
      deleteEntries(signInCodes, isExpired);
      for (const account of accounts.values()) {
        if (isExpired(account.stravaState)) delete account.stravaState;
      }
    },
  };
}

function createProfileRepository({ accounts }) {
  return {
    async findProfile(accountId) {
      return accounts.get(accountId)?.profile;
    },
    async saveProfile(accountId, profile) {
      const account = accounts.get(accountId);
      if (isNewer(profile, account.profile)) account.profile = profile;
    },
  };
}

function createPlanRepository({ accounts }) {
  return {
    async findPlanRevisionId(accountId) {
      return accounts.get(accountId)?.raceAndPlan?.revisionId;
    },
    async findPlan(accountId) {
      return accounts.get(accountId)?.raceAndPlan;
    },
    async savePlan(accountId, raceAndPlan) {
      accounts.get(accountId).raceAndPlan = raceAndPlan;
    },
  };
}

function createRecordRepository({ accounts }) {
  function selectChanges(accountId, predicate) {
    const changes = [...(accounts.get(accountId)?.changes.values() ?? [])];
    return sortBy(changes.filter(predicate), 'changeNumber');
  }

  return {
    async saveRecords(accountId, collectionName, records, { revisionId, replacesRevisionId }) {
      const account = accounts.get(accountId);
      if (!account) return false;
      if (replacesRevisionId && replacesRevisionId !== account.revisionId) return false;
      addRevision(account, revisionId);
      for (const record of records) {
        const key = `${collectionName} ${record.id}`;
        if (!isNewer(record, account.changes.get(key)?.record)) continue;
        account.lastChangeNumber += 1;
        account.changes.set(key, {
          collectionName,
          changeNumber: account.lastChangeNumber,
          record,
        });
      }
      return true;
    },
    async listRecords(accountId, collectionName) {
      const isInCollection = (change) => change.collectionName === collectionName;
      return selectChanges(accountId, isInCollection).map((change) => change.record);
    },
    async listChanges(accountId, { afterChangeNumber, limit }) {
      const isAfterCursor = (change) => change.changeNumber > afterChangeNumber;
      return selectChanges(accountId, isAfterCursor).slice(0, limit);
    },
  };
}

function createStravaRepository({ accounts }) {
  return {
    async saveState(accountId, state) {
      accounts.get(accountId).stravaState = state;
    },
    async deleteState(accountId, { stateHash, now }) {
      const account = accounts.get(accountId);
      const state = account?.stravaState;
      if (state?.stateHash !== stateHash || state.expiresAt <= now) return false;
      delete account.stravaState;
      return true;
    },
    async saveConnection(accountId, connection) {
      accounts.get(accountId).stravaConnection = connection;
    },
    async findConnection(accountId) {
      return accounts.get(accountId)?.stravaConnection;
    },
  };
}

export function createMemoryRepositories() {
  const maps = { accounts: new Map(), authTokens: new Map(), signInCodes: new Map() };
  const repositories = {
    accounts: createAccountRepository(maps),
    authTokens: createAuthTokenRepository(maps),
    maintenance: createMaintenanceRepository(maps),
    plans: createPlanRepository(maps),
    profiles: createProfileRepository(maps),
    records: createRecordRepository(maps),
    revisions: createRevisionRepository(maps),
    signInCodes: createSignInCodeRepository(maps),
    strava: createStravaRepository(maps),
  };
  let transactionQueue = Promise.resolve();

  // Transactions run one at a time. They need no rollback: services refuse a request before its
  // first write, and a write to memory does not fail.
  function runInTransaction(operation) {
    const result = transactionQueue.then(() => operation(repositories));
    transactionQueue = result.catch(noop);
    return result;
  }

  return { ...repositories, runInTransaction };
}
