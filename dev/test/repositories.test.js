// One contract for the PostgreSQL and the in-memory repositories.
import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { COLLECTION_NAMES } from '@tercet/engine';
import { createPostgresRepositories } from '@tercet/server/src/repositories/index.js';
import { runWithAccountLock } from '@tercet/server/src/services/accountLock.js';
import { createTestEmail } from '@tercet/server/test/support/apiClient.js';
import {
  createTestProfile,
  createTestRaceAndPlan,
  createTestRecord,
  createTestRecords,
  createTestWeek,
  EARLIER,
  LATER,
  NOW,
  REVISION,
} from '@tercet/server/test/support/entities.js';
import { setUpDatabase } from '@tercet/server/test/support/testServer.js';
import times from 'lodash/times.js';

import { createMemoryRepositories } from '../server/memoryRepositories.js';

const { pool } = await setUpDatabase();

const IMPLEMENTATIONS = {
  PostgreSQL: createPostgresRepositories(pool),
  'in-memory': createMemoryRepositories(),
};
const CODE = { clientHash: 'client', codeHash: 'hash' };
const UPDATE_CASES = [
  { description: 'replaces on a greater updatedAt', updatedAt: LATER, isReplaced: true },
  { description: 'ignores an equal updatedAt', updatedAt: NOW, isReplaced: false },
  { description: 'ignores a smaller updatedAt', updatedAt: EARLIER, isReplaced: false },
];

function createPlanUpload(planOverrides) {
  return { ...createTestRaceAndPlan(planOverrides), ...REVISION };
}

for (const [implementationName, repositories] of Object.entries(IMPLEMENTATIONS)) {
  describe(`${implementationName} repositories`, () => {
    const { accounts, authTokens, maintenance, plans, profiles, records, signInCodes, strava } =
      repositories;
    let email;
    let accountId;
    let tokenHash;

    beforeEach(async () => {
      email = createTestEmail();
      accountId = await accounts.upsertAccount(email);
      tokenHash = `hash-${accountId}`;
      await authTokens.saveToken({ accountId, tokenHash, expiresAt: LATER });
      await signInCodes.saveCode({ email, ...CODE, expiresAt: LATER });
      await strava.saveState(accountId, { stateHash: 'hash', expiresAt: LATER });
    });

    async function assertCredentialsAbsent(now) {
      assert.deepEqual(await authTokens.findTokens({ tokenHashes: [tokenHash], now }), [undefined]);
      assert.equal(await signInCodes.findCode({ email, ...CODE, now }), undefined);
      assert.equal(await strava.deleteState(accountId, { stateHash: 'hash', now }), false);
    }

    test('upsertAccount returns the same id for the same address', async () => {
      assert.equal(await accounts.upsertAccount(email), accountId);
    });

    test('lockAccount resolves undefined for a deleted account', async () => {
      await accounts.deleteAccount(accountId);

      assert.equal(await accounts.lockAccount(accountId), undefined);
    });

    test('deleteAccount deletes its token, code and Strava state', async () => {
      await accounts.deleteAccount(accountId);

      await assertCredentialsAbsent(NOW);
    });

    test('a token, code and Strava state are invalid from expiresAt', async () => {
      await assertCredentialsAbsent(LATER);
    });

    test('deleteExpiredRows deletes an expired token, code and Strava state', async () => {
      await maintenance.deleteExpiredRows(LATER);

      await assertCredentialsAbsent(NOW);
    });

    test('findTokens resolves in the order of tokenHashes', async () => {
      const tokenHashes = [tokenHash, 'unknown', tokenHash];

      const tokens = await authTokens.findTokens({ tokenHashes, now: NOW });

      const expectedToken = { accountId, expiresAt: LATER };
      assert.deepEqual(tokens, [expectedToken, undefined, expectedToken]);
    });

    test('renewToken does not restore a deleted token', async () => {
      await authTokens.deleteToken(tokenHash);

      await authTokens.renewToken({ tokenHash, expiresAt: LATER });

      const tokens = await authTokens.findTokens({ tokenHashes: [tokenHash], now: NOW });
      assert.deepEqual(tokens, [undefined]);
    });

    test("findCode prefers the client's own code, then the latest", async () => {
      await signInCodes.saveCode({ email, clientHash: 'own', codeHash: 'older', expiresAt: NOW });
      const findCode = (clientHash) => signInCodes.findCode({ email, clientHash, now: EARLIER });

      assert.equal((await findCode('own')).codeHash, 'older');
      assert.deepEqual(await findCode('other'), { email, ...CODE, attemptCount: 0 });
    });

    test('countAttempt counts concurrent attempts up to maxAttemptCount', async () => {
      const counts = await Promise.all(
        times(4, () => signInCodes.countAttempt({ email, ...CODE }, 3)),
      );

      assert.deepEqual(counts.sort(), [1, 2, 3, undefined]);
    });

    test('deleteCodes resolves each hash once', async () => {
      assert.deepEqual(await signInCodes.deleteCodes(email), ['hash']);
      assert.deepEqual(await signInCodes.deleteCodes(email), []);
    });

    test('deleteState succeeds once, for the matching hash', async () => {
      assert.equal(await strava.deleteState(accountId, { stateHash: 'other', now: NOW }), false);
      assert.equal(await strava.deleteState(accountId, { stateHash: 'hash', now: NOW }), true);
      assert.equal(await strava.deleteState(accountId, { stateHash: 'hash', now: NOW }), false);
    });

    test('a new account has no profile, plan or Strava connection', async () => {
      assert.equal(await profiles.findProfile(accountId), undefined);
      assert.equal(await plans.findPlan(accountId), undefined);
      assert.equal(await plans.findPlanRevisionId(accountId), undefined);
      assert.equal(await strava.findConnection(accountId), undefined);
    });

    test('saveConnection replaces the connection', async () => {
      const connection = { status: 'disconnected', encryptedTokens: null };
      await strava.saveConnection(accountId, { status: 'connected', encryptedTokens: 'tokens' });

      await strava.saveConnection(accountId, connection);

      assert.deepEqual(await strava.findConnection(accountId), connection);
    });

    test('savePlan leaves nothing of the previous plan', async () => {
      const replacement = createPlanUpload({ weeks: [createTestWeek({ sessions: [] })] });
      await plans.savePlan(accountId, createPlanUpload());

      await plans.savePlan(accountId, replacement);

      assert.deepEqual(await plans.findPlan(accountId), replacement);
    });

    for (const { description, updatedAt, isReplaced } of UPDATE_CASES) {
      test(`saveProfile ${description}`, async () => {
        const [original, edit] = [createTestProfile(), createTestProfile({ ftpW: 250, updatedAt })];
        await profiles.saveProfile(accountId, original);

        await profiles.saveProfile(accountId, edit);

        assert.deepEqual(await profiles.findProfile(accountId), isReplaced ? edit : original);
      });

      test(`saveRecords ${description}`, async () => {
        const original = createTestRecord('logs', { feel: 3 });
        const edit = createTestRecord('logs', { updatedAt });
        await records.saveRecords(accountId, 'logs', [original], REVISION);

        await records.saveRecords(accountId, 'logs', [edit], REVISION);

        assert.deepEqual(await records.listRecords(accountId, 'logs'), [
          isReplaced ? edit : original,
        ]);
      });
    }

    test('collections hold records with the same id separately', async () => {
      for (const name of COLLECTION_NAMES) {
        await records.saveRecords(accountId, name, [createTestRecord(name)], REVISION);

        assert.deepEqual(await records.listRecords(accountId, name), [createTestRecord(name)]);
      }
    });

    test('saveRecords adds the revision when replacesRevisionId is the latest', async () => {
      await repositories.revisions.addRevision(accountId, 'first');
      const revision = { revisionId: 'second', replacesRevisionId: 'first' };

      assert.equal(await records.saveRecords(accountId, 'logs', [], revision), true);

      assert.equal((await accounts.lockAccount(accountId)).revisionId, 'second');
      assert.equal(await repositories.revisions.hasRevision(accountId, 'second'), true);
    });

    test('saveRecords stores nothing when replacesRevisionId is stale', async () => {
      const logs = [createTestRecord('logs')];
      const revision = { revisionId: 'second', replacesRevisionId: 'stale' };

      assert.equal(await records.saveRecords(accountId, 'logs', logs, revision), false);

      assert.deepEqual(await records.listRecords(accountId, 'logs'), []);
      assert.equal(await repositories.revisions.hasRevision(accountId, 'second'), false);
    });

    test('saveRecords stores nothing for a deleted account', async () => {
      await accounts.deleteAccount(accountId);

      await records.saveRecords(accountId, 'logs', [createTestRecord('logs')], REVISION);

      assert.deepEqual(await records.listRecords(accountId, 'logs'), []);
    });

    test('listChanges continues after a change number, in order of change', async () => {
      const [injuries, logs] = [createTestRecords('injuries', 2), createTestRecords('logs', 2)];
      await records.saveRecords(accountId, 'injuries', injuries, REVISION);
      await records.saveRecords(accountId, 'logs', logs, REVISION);
      const [firstChange] = await records.listChanges(accountId, {
        afterChangeNumber: 0,
        limit: 1,
      });

      const range = { afterChangeNumber: firstChange.changeNumber, limit: 2 };
      const changes = await records.listChanges(accountId, range);

      assert.deepEqual(
        changes.map((change) => change.record),
        [injuries[1], logs[0]],
      );
    });

    test('transactions that lock an account run one at a time', async () => {
      async function incrementPlanVersion(transaction) {
        const storedUpload = await transaction.plans.findPlan(accountId);
        const version = (storedUpload?.plan.version ?? 0) + 1;
        await transaction.plans.savePlan(accountId, createPlanUpload({ version }));
      }

      await Promise.all(
        times(5, () => runWithAccountLock(repositories, accountId, incrementPlanVersion)),
      );

      assert.equal((await plans.findPlan(accountId)).plan.version, 5);
    });

    test('a failed transaction does not block the next', async () => {
      await assert.rejects(
        repositories.runInTransaction(() => Promise.reject(new Error('failed'))),
      );

      assert.equal(await repositories.runInTransaction(async () => 'result'), 'result');
    });
  });
}
