import { COLLECTION_NAMES } from '@tercet/engine';
import pick from 'lodash/pick.js';

export const TEST_REVISION_ID = 'revision-1';

export function getTestPlanRevisionId(plan) {
  return plan ? `plan-revision-${plan.version}` : null;
}

/** Returns the reply to GET /changes of a server that holds the profile and plan of training. */
export function createChangesReply({ profile, plan }, overrides) {
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  const revisionIds = { revisionId: TEST_REVISION_ID, planRevisionId: getTestPlanRevisionId(plan) };
  const page = { profile, ...revisionIds, cursor: '0', hasMore: false };
  return { data: { ...collections, ...page, ...overrides } };
}

/** Returns the read routes of stubApi for a server that stores training. */
export function createSyncRoutes(training) {
  const { race, plan } = training;
  const records = pick(training, COLLECTION_NAMES);
  return {
    'GET /changes': createChangesReply(training, { ...records, cursor: '1' }),
    'GET /plan': { data: { race, plan, revisionId: getTestPlanRevisionId(plan) } },
  };
}

/** Returns the routes of a reachable server that answers DELETE /account with reply. */
export function createDeletionRoutes(reply) {
  return { 'GET /health': { status: 204 }, 'DELETE /account': reply };
}
