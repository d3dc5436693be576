import { COLLECTION_NAMES } from '@tercet/engine';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';

import { HttpError } from '../errors.js';
import { runWithAccountLock } from './accountLock.js';
import { eraseActivities } from './activityErasure.js';
import { MAX_STORED_BYTE_COUNT, runUpload } from './uploads.js';

/** A plan has no updatedAt to compare, so only a conditional upload may replace one. */
async function checkPlanReplacement({ plans }, accountId, { replacesRevisionId }) {
  if (replacesRevisionId || !(await plans.findPlanRevisionId(accountId))) return;
  throw new HttpError(409, 'staleRevision', 'replacesRevisionId is required to replace a plan');
}

/** Throws when the client has seen a write that the database lacks, as after a restore. */
async function checkClientPosition({ revisions }, accountId, account, { cursor, revisionId }) {
  const isKnownRevision = !revisionId || (await revisions.hasRevision(accountId, revisionId));
  if (isKnownRevision && cursor <= account.lastChangeNumber) return;
  throw new HttpError(409, 'unknownRevision', 'revisionId or cursor is not in the database');
}

async function hasStravaStatus({ strava }, accountId, status) {
  const connection = await strava.findConnection(accountId);
  return connection?.status === status;
}

/** An activity that no disconnect has erased was read through a connection that the backup lacks. */
async function restoreStravaStatus({ strava }, accountId, activities) {
  if (activities.every(({ deletedAt }) => deletedAt)) return;
  if (await hasStravaStatus({ strava }, accountId, 'connected')) return;
  await strava.saveConnection(accountId, { status: 'needsReconnect', encryptedTokens: null });
}

function selectLatestVersions(records) {
  return Object.values(groupBy(records, 'id')).map((versions) => maxBy(versions, 'updatedAt'));
}

function groupByCollection(changes) {
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  for (const { collectionName, record } of changes) collections[collectionName].push(record);
  return collections;
}

export function createSyncService({ repositories, getNow }) {
  async function getProfile(accountId) {
    const profile = await repositories.profiles.findProfile(accountId);
    if (!profile) throw new HttpError(404, 'profileNotFound', 'The account has no profile');
    const stravaConnected = await hasStravaStatus(repositories, accountId, 'connected');
    return { ...profile, accountId, stravaConnected };
  }

  function saveProfile(accountId, profile, revision) {
    return runUpload(repositories, accountId, revision, async (transaction) => {
      await transaction.revisions.addRevision(accountId, revision.revisionId);
      await transaction.profiles.saveProfile(accountId, profile);
    });
  }

  function getPlan(accountId) {
    return runWithAccountLock(repositories, accountId, async (transaction) => {
      const raceAndPlan = await transaction.plans.findPlan(accountId);
      if (!raceAndPlan) throw new HttpError(404, 'planNotFound', 'The account has no plan');
      return raceAndPlan;
    });
  }

  function savePlan(accountId, { race, plan, profile }, revision) {
    const { revisionId } = revision;
    return runUpload(repositories, accountId, revision, async (transaction) => {
      await checkPlanReplacement(transaction, accountId, revision);
      await transaction.revisions.addRevision(accountId, revisionId);
      await transaction.plans.savePlan(accountId, { race, plan, revisionId });
      if (profile) await transaction.profiles.saveProfile(accountId, profile);
    });
  }

  // A phone that was offline during a disconnect still uploads Strava's metrics.
  function saveActivities(accountId, activities, revision) {
    return runUpload(repositories, accountId, revision, async (transaction) => {
      if (revision.isRestore) await restoreStravaStatus(transaction, accountId, activities);
      const isDisconnected = await hasStravaStatus(transaction, accountId, 'disconnected');
      const records = isDisconnected ? eraseActivities(activities, getNow()) : activities;
      await transaction.records.saveRecords(accountId, 'activities', records, revision);
    });
  }

  async function saveRecords(accountId, collectionName, batch, revision) {
    const records = selectLatestVersions(batch);
    if (collectionName === 'activities') return saveActivities(accountId, records, revision);

    const options = { ...revision, maxByteCount: MAX_STORED_BYTE_COUNT };
    const saveBatch = (target) =>
      target.records.saveRecords(accountId, collectionName, records, options);
    // The usual upload is one statement. Only a refused one takes the lock, to report its cause.
    const isSaved = await saveBatch(repositories);
    if (!isSaved) await runUpload(repositories, accountId, revision, saveBatch);
  }

  function listChanges(accountId, { cursor, limit, revisionId }) {
    return runWithAccountLock(repositories, accountId, async (transaction, account) => {
      await checkClientPosition(transaction, accountId, account, { cursor, revisionId });
      const range = { afterChangeNumber: cursor, limit: limit + 1 };
      const changes = await transaction.records.listChanges(accountId, range);
      const page = changes.slice(0, limit);
      return {
        profile: (await transaction.profiles.findProfile(accountId)) ?? null,
        revisionId: account.revisionId,
        planRevisionId: (await transaction.plans.findPlanRevisionId(accountId)) ?? null,
        ...groupByCollection(page),
        cursor: String(page.at(-1)?.changeNumber ?? cursor),
        hasMore: changes.length > limit,
      };
    });
  }

  return { getProfile, saveProfile, getPlan, savePlan, saveRecords, listChanges };
}
