import { COLLECTION_NAMES } from '@tercet/engine';
import { Router } from 'express';

import { readBatchBody, readPlanBody, readSmallBody } from '../middleware/bodyParsers.js';
import {
  changesQuerySchema,
  parseBatch,
  parseRequest,
  planBodySchema,
  profileBodySchema,
  revisionQuerySchema,
} from '../requestSchemas.js';

export function createSyncRouter({ syncService }) {
  const router = Router();

  router.get('/profile', async (request, response) => {
    response.json(await syncService.getProfile(request.accountId));
  });

  router.put('/profile', readSmallBody, async (request, response) => {
    const revision = parseRequest(revisionQuerySchema, request.query);
    const profile = parseRequest(profileBodySchema, request.body);
    await syncService.saveProfile(request.accountId, profile, revision);
    response.status(204).end();
  });

  router.get('/plan', async (request, response) => {
    response.json(await syncService.getPlan(request.accountId));
  });

  router.put('/plan', readPlanBody, async (request, response) => {
    const revision = parseRequest(revisionQuerySchema, request.query);
    const upload = parseRequest(planBodySchema, request.body);
    await syncService.savePlan(request.accountId, upload, revision);
    response.status(204).end();
  });

  for (const collectionName of COLLECTION_NAMES) {
    router.post(`/${collectionName}`, readBatchBody, async (request, response) => {
      const revision = parseRequest(revisionQuerySchema, request.query);
      const records = parseBatch(collectionName, request.body);
      await syncService.saveRecords(request.accountId, collectionName, records, revision);
      response.status(204).end();
    });
  }

  router.get('/changes', async (request, response) => {
    const page = parseRequest(changesQuerySchema, request.query);
    response.json(await syncService.listChanges(request.accountId, page));
  });

  return router;
}
