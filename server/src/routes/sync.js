import { Router } from 'express';

import { parseBatchBody, parsePlanBody, parseSmallBody } from '../middleware/bodyParsers.js';
import {
  BATCH_BODY_SCHEMAS,
  changesQuerySchema,
  parseRequest,
  planBodySchema,
  profileBodySchema,
  profileQuerySchema,
} from '../requestSchemas.js';

export function createSyncRouter({ syncService }) {
  const router = Router();

  router.get('/profile', async (request, response) => {
    response.json(await syncService.getProfile(request.accountId));
  });

  router.put('/profile', parseSmallBody, async (request, response) => {
    const preconditions = parseRequest(profileQuerySchema, request.query);
    const profile = parseRequest(profileBodySchema, request.body);
    await syncService.saveProfile(request.accountId, { profile, ...preconditions });
    response.status(204).end();
  });

  router.get('/plan', async (request, response) => {
    response.json(await syncService.getPlan(request.accountId));
  });

  router.put('/plan', parsePlanBody, async (request, response) => {
    await syncService.savePlan(request.accountId, parseRequest(planBodySchema, request.body));
    response.status(204).end();
  });

  for (const [collectionName, bodySchema] of Object.entries(BATCH_BODY_SCHEMAS)) {
    router.post(`/${collectionName}`, parseBatchBody, async (request, response) => {
      const { records } = parseRequest(bodySchema, request.body);
      await syncService.saveRecords(request.accountId, collectionName, records);
      response.status(204).end();
    });
  }

  router.get('/changes', async (request, response) => {
    const page = parseRequest(changesQuerySchema, request.query);
    response.json(await syncService.listChanges(request.accountId, page));
  });

  return router;
}
