import { COLLECTION_NAMES } from '@tercet/engine';
import pick from 'lodash/pick.js';

/** Returns the read routes of stubApi for a server that stores training. */
export function createSyncRoutes(training) {
  const { profile, race, plan } = training;
  const changes = { profile, planVersion: plan.version, cursor: '1', hasMore: false };
  return {
    'GET /changes': { data: { ...changes, ...pick(training, COLLECTION_NAMES) } },
    'GET /plan': { data: { race, plan } },
  };
}

/** Returns the routes of a reachable server that answers DELETE /account with reply. */
export function createDeletionRoutes(reply) {
  return { 'GET /health': { status: 204 }, 'DELETE /account': reply };
}
