import { COLLECTION_NAMES } from '@tercet/engine';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';

import { HttpError } from '../errors.js';
import { runWithAccountLock } from './accountLock.js';
import { eraseActivities } from './activityErasure.js';

async function checkPlanVersion({ plans }, accountId, expectedVersion) {
  if (expectedVersion === undefined) return;
  const storedVersion = await plans.getPlanVersion(accountId);
  if (storedVersion === expectedVersion) return;
  const message = `The stored plan has version ${storedVersion}, received ${expectedVersion}`;
  throw new HttpError(409, 'stalePlanVersion', message);
}

async function checkProfileVersion({ profiles }, accountId, expectedUpdatedAt) {
  if (expectedUpdatedAt === undefined) return;
  const storedUpdatedAt = (await profiles.findProfile(accountId))?.updatedAt;
  if (storedUpdatedAt === expectedUpdatedAt) return;
  const message = `The stored updatedAt is ${storedUpdatedAt}, received ${expectedUpdatedAt}`;
  throw new HttpError(409, 'staleProfile', message);
}

async function hasStravaStatus({ strava }, accountId, status) {
  const connection = await strava.findConnection(accountId);
  return connection?.status === status;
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

  function saveProfile(accountId, { profile, planVersion, replacesProfileUpdatedAt }) {
    return runWithAccountLock(repositories, accountId, async (transaction) => {
      await checkPlanVersion(transaction, accountId, planVersion);
      await checkProfileVersion(transaction, accountId, replacesProfileUpdatedAt);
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

  function savePlan(accountId, upload) {
    const { race, plan, profile, replacesVersion, replacesProfileUpdatedAt } = upload;
    return runWithAccountLock(repositories, accountId, async (transaction) => {
      await checkPlanVersion(transaction, accountId, replacesVersion);
      await checkProfileVersion(transaction, accountId, replacesProfileUpdatedAt);
      await transaction.plans.savePlan(accountId, { race, plan });
      if (profile) await transaction.profiles.saveProfile(accountId, profile);
    });
  }

  // A phone that was offline during a disconnect still uploads Strava's metrics.
  function saveActivities(accountId, activities) {
    return runWithAccountLock(repositories, accountId, async (transaction) => {
      const isDisconnected = await hasStravaStatus(transaction, accountId, 'disconnected');
      const records = isDisconnected ? eraseActivities(activities, getNow()) : activities;
      await transaction.records.saveRecords(accountId, 'activities', records);
    });
  }

  function saveRecords(accountId, collectionName, batch) {
    const records = selectLatestVersions(batch);
    if (collectionName === 'activities') return saveActivities(accountId, records);
    return repositories.records.saveRecords(accountId, collectionName, records);
  }

  function listChanges(accountId, { cursor, limit }) {
    return runWithAccountLock(repositories, accountId, async (transaction) => {
      const range = { afterChangeNumber: cursor, limit: limit + 1 };
      const changes = await transaction.records.listChanges(accountId, range);
      const page = changes.slice(0, limit);
      return {
        profile: (await transaction.profiles.findProfile(accountId)) ?? null,
        planVersion: await transaction.plans.getPlanVersion(accountId),
        stravaConnected: await hasStravaStatus(transaction, accountId, 'connected'),
        ...groupByCollection(page),
        cursor: String(page.at(-1)?.changeNumber ?? cursor),
        hasMore: changes.length > limit,
      };
    });
  }

  return { getProfile, saveProfile, getPlan, savePlan, saveRecords, listChanges };
}
