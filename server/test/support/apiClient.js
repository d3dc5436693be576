import { randomUUID } from 'node:crypto';

import { agent } from 'supertest';

export function createTestEmail() {
  return `athlete-${randomUUID()}@example.com`;
}

/** Signs in and resolves a supertest agent that sends the token, with the account's details. */
export async function signInWithCode(url, code, email = createTestEmail()) {
  await agent(url).post('/auth/request-code').send({ email }).expect(204);
  const { body } = await agent(url).post('/auth/verify').send({ email, code }).expect(200);
  return { ...body, email, api: agent(url).auth(body.token, { type: 'bearer' }) };
}

export async function getBody(api, path) {
  return (await api.get(path).expect(200)).body;
}

export async function getRaceAndPlan(api) {
  const { race, plan } = await getBody(api, '/plan');
  return { race, plan };
}

export async function saveRecords(api, collectionName, records) {
  await api.post(`/${collectionName}`).send({ records }).expect(204);
}

/** Returns what identifies an error reply: status, code and, when there is one, field. */
export function summarizeError({ status, body }) {
  return [status, body.error?.code, body.error?.field].filter(Boolean).join(' ');
}
