import { COLLECTION_NAMES } from '@tercet/engine';

import { createTestProfile, createTestRaceAndPlan, createTestRecord, LATER } from './entities.js';

/** A valid body for each upload route. Each replaces what saveAccountData stores. */
export const UPLOAD_BODIES = {
  'PUT /profile': createTestProfile({ updatedAt: LATER }),
  'PUT /plan': createTestRaceAndPlan({ version: 2 }),
  ...Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      `POST /${name}`,
      { records: [createTestRecord(name, { updatedAt: LATER })] },
    ]),
  ),
};

export const UPLOAD_ROUTES = Object.keys(UPLOAD_BODIES);

/** route is a method and a path, such as "PUT /plan". */
export function sendRequest(api, route, body) {
  const [method, path] = route.split(' ');
  return api[method.toLowerCase()](path).send(body);
}

export function sendUpload(api, route, query = {}) {
  return sendRequest(api, route, UPLOAD_BODIES[route]).query(query);
}
