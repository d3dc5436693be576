import { COLLECTION_NAMES } from '@tercet/engine';

import { getBody, saveRecords } from './apiClient.js';
import { createTestProfile, createTestRaceAndPlan, createTestRecord } from './entities.js';

/** Stores a profile, a race, a plan and one record of each collection. */
export async function saveAccountData(api) {
  const body = { profile: createTestProfile(), ...createTestRaceAndPlan() };
  await api.put('/plan').send(body).expect(204);
  for (const name of COLLECTION_NAMES) await saveRecords(api, name, [createTestRecord(name)]);
}

export async function readAccountData(api) {
  return { ...(await getBody(api, '/changes')), ...(await getBody(api, '/plan')) };
}
